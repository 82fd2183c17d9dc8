import {act, fireEvent, render, screen} from '@testing-library/react-native';
import App from '../App';
import {DOUBLE_TAP_INTERVAL_MS} from '../src/components/TapGuard';
import {createSeededRandom} from '../src/domain/__tests__/seededRandom';
import {installFakeClock} from './fakeClock';
import {createLabelPattern} from './labelPattern';
import {createTestServices} from './standIns';

// Importing this module gives the test file fake timers and repeatable quiz questions.
beforeEach(() => {
  installFakeClock();
  Math.random = createSeededRandom(1);
});

export const advanceTime = durationMs =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Runs `action`, then advances the timers past the double-tap interval. */
export const performAction = async action => {
  // The result is not awaited: a handler's promise may need the timers to advance.
  await act(async () => {
    action();
  });
  await advanceTime(DOUBLE_TAP_INTERVAL_MS);
};

export const renderApp = async services => {
  render(<App services={services} />);
  await performAction(() => {});
  return services;
};

/** Renders the whole app with new stand-ins, and returns them. See createTestServices. */
export const launchApp = options => renderApp(createTestServices(options));

export const restartApp = services => {
  screen.unmount();
  return renderApp(services);
};

export const getControl = name =>
  screen.queryByLabelText(name) ??
  screen.getByLabelText(createLabelPattern(name));

export const queryControl = name =>
  screen.queryByLabelText(createLabelPattern(name));

/** Presses each named control in turn. Throws if one is missing or disabled. */
export const pressControls = async (...names) => {
  for (const name of names) {
    const control = getControl(name);
    expect(control).toBeEnabled();
    await performAction(() => fireEvent.press(control));
  }
};

export const typeText = (label, text) =>
  performAction(() => fireEvent.changeText(getControl(label), text));

/** Records the open item for about `durationMs`. */
export const recordVoice = async (durationMs = 2000) => {
  await pressControls('Record');
  await advanceTime(durationMs);
  await pressControls('Stop');
};

/** Expires the subscription, and triggers the entitlement check that observes it. */
export const expirePremium = ({appState, billing}) =>
  performAction(() => {
    billing.setState({entitlement: 'expired'});
    appState.setForeground(true);
  });
