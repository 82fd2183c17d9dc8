import {screen} from '@testing-library/react-native';
import {
  advanceTime,
  getControl,
  launchApp,
  performAction,
  pressControls,
  queryControl,
} from '../../appDriver';

const CONNECTION_NOTE = /needs? a connection the first time\./;

describe('the Practice chooser', () => {
  test('omits the word types for a phrase category', async () => {
    await launchApp({isPremium: true});
    await pressControls('Greetings', 'Practice');

    expect(getControl('Phrase builder')).toBeEnabled();
    expect(queryControl('Picture match')).toBeNull();
    expect(queryControl('Word builder')).toBeNull();
  });

  test('omits Phrase builder for a word topic', async () => {
    await launchApp({isPremium: true});
    await pressControls('Vocabulary', 'Family', 'Practice');

    expect(getControl('Word builder')).toBeEnabled();
    expect(queryControl('Phrase builder')).toBeNull();
  });

  test('opens the Paywall from a locked type', async () => {
    await launchApp();
    await pressControls(
      'Vocabulary',
      'Family',
      'Practice',
      'Picture match, locked',
    );

    expect(getControl(/^Buy for/)).toBeOnTheScreen();
    expect(screen.queryByText('Pick the picture')).toBeNull();
  });

  test('disables the types that need uncached media offline, with the reason', async () => {
    await launchApp({isPremium: true, isOnline: false});
    await pressControls('Vocabulary', 'Colors', 'Practice');

    for (const title of ['Listen & pick meaning', 'Picture match']) {
      expect(getControl(title)).toBeDisabled();
      expect(getControl(title)).toHaveTextContent(CONNECTION_NOTE);
    }
    expect(getControl('Meaning to Hindi')).toBeEnabled();
    expect(getControl('Word builder')).toBeEnabled();
  });

  test('enables Phrase builder once its audio downloads after a reconnect', async () => {
    const {network} = await launchApp({isPremium: true, isOnline: false});
    await pressControls('Hotel', 'Practice');
    expect(getControl('Phrase builder')).toBeDisabled();

    await performAction(() => network.setOnline(true));
    await advanceTime(2000);
    expect(getControl('Phrase builder')).toBeEnabled();
  });
});
