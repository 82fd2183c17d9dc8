import {screen} from '@testing-library/react-native';
import {getItem} from '../../../src/catalog';
import {
  getControl,
  launchApp,
  pressControls,
  queryControl,
  restartApp,
} from '../../appDriver';
import {readCollection} from '../../fixtures/storedData';

test('Vocabulary has 20 topics, and only Family and Friends are unlocked', async () => {
  await launchApp();
  await pressControls('Vocabulary');

  expect(screen.getAllByLabelText(/, 20 words, locked$/)).toHaveLength(18);
  expect(
    screen
      .getAllByLabelText(/, 20 words$/)
      .map(({props}) => props.accessibilityLabel),
  ).toEqual(['Family, 20 words', 'Friends, 20 words']);
});

test('both tabs show the favorites count', async () => {
  await launchApp();
  await pressControls('Greetings', 'Add to favorites: Hello', 'Back');
  expect(getControl('Favorites, 1 saved')).toHaveTextContent(/1$/);

  await pressControls('Vocabulary');
  expect(getControl('Favorites, 1 saved')).toHaveTextContent(/1$/);
});

describe('the Continue card', () => {
  test('offers the first greeting before any item is opened', async () => {
    await launchApp();
    await pressControls('Vocabulary', 'Start here · Greetings, Hello');

    expect(screen.getByText('Greetings · 1 of 30')).toBeOnTheScreen();
  });

  test('shows the last item opened, after a restart', async () => {
    const services = await launchApp();
    await pressControls('Daily Life', 'Yes', 'Next');
    await restartApp(services);

    expect(getControl('Continue · Daily Life, No')).toBeOnTheScreen();
  });

  test('opens the Paywall for a locked item', async () => {
    const item = getItem('phrase_travel_01');
    await launchApp({settings: {lastItemId: item.id}});
    await pressControls(`Continue · Travel, ${item.english}, locked`);

    expect(getControl(/^Buy/)).toBeOnTheScreen();
    expect(queryControl('Record')).toBeNull();
  });

  test('hides an unknown item and keeps it in storage', async () => {
    const services = await launchApp({
      settings: {lastItemId: 'phrase_unknown_01'},
    });

    expect(getControl(/^Start here/)).toBeOnTheScreen();
    expect(readCollection(services, 'settings').lastItemId).toBe(
      'phrase_unknown_01',
    );
  });
});
