import {screen} from '@testing-library/react-native';
import dayjs from 'dayjs';
import {getCategoryItems, getItem} from '../../../src/catalog';
import {
  expirePremium,
  getControl,
  launchApp,
  performAction,
  pressControls,
  recordVoice,
  restartApp,
} from '../../appDriver';
import {createDueReviewCards} from '../../fixtures/storedData';

const greetings = getCategoryItems('phrase_greetings');
const [hello] = greetings;
const premiumItem = getItem('phrase_travel_01');

const launchWithDueItems = (items, options) =>
  launchApp({reviewCards: createDueReviewCards(items), ...options});

const resumeAfterDays = async ({appState}, dayCount) => {
  await performAction(() => appState.setForeground(false));
  jest.setSystemTime(dayjs().add(dayCount, 'day').valueOf());
  await performAction(() => appState.setForeground(true));
};

describe('Review', () => {
  test('explains how to start when nothing is enrolled', async () => {
    await launchApp();
    await pressControls('Review, Nothing due');

    expect(screen.getByText('Nothing to review yet')).toBeOnTheScreen();
  });

  test('enrolls a recorded item', async () => {
    await launchApp();
    await pressControls(/^Start here/);
    await recordVoice();
    await pressControls('Back');

    expect(getControl('Review, 1 ready today')).toBeOnTheScreen();
  });

  test('shows 20 cards of a longer backlog', async () => {
    await launchWithDueItems(greetings);
    await pressControls('Review, 20 ready today');

    expect(screen.getByText('1 / 20')).toBeOnTheScreen();
  });

  test('offers only the "Again" cards for another session', async () => {
    await launchWithDueItems(greetings.slice(0, 2));
    await pressControls(
      'Review',
      'Show answer',
      'Again',
      'Show answer',
      'Got it',
    );
    expect(screen.getByText('You knew 1 of 2')).toBeOnTheScreen();

    await pressControls('Review 1 card');
    expect(screen.getByText(hello.english)).toBeOnTheScreen();
  });

  test('keeps the schedule of a known card across a restart', async () => {
    const services = await launchWithDueItems([hello]);
    await pressControls('Review', 'Show answer', 'Got it');
    await restartApp(services);
    await pressControls('Review, Nothing due');

    expect(screen.getByText(/Your next review is on/)).toBeOnTheScreen();
  });

  test('counts an item as learned after "Got it" on a second day', async () => {
    const services = await launchWithDueItems([hello]);
    await pressControls('Review', 'Show answer', 'Got it', 'Done');
    expect(screen.queryByText(/learned/)).toBeNull();

    await resumeAfterDays(services, 7);
    await pressControls(
      'Review, 1 ready today',
      'Show answer',
      'Got it',
      'Done',
    );
    expect(getControl('Greetings')).toHaveTextContent(/\b1 learned/);
  });

  test('drops a card that becomes locked during the session', async () => {
    const services = await launchWithDueItems([premiumItem, hello], {
      isPremium: true,
    });
    await pressControls('Review');
    expect(screen.getByText(premiumItem.english)).toBeOnTheScreen();

    await expirePremium(services);
    expect(screen.getByText(hello.english)).toBeOnTheScreen();
    expect(screen.getByText('1 / 1')).toBeOnTheScreen();
  });
});
