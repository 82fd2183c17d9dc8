import {screen} from '@testing-library/react-native';
import {getCategoryItems, getItem} from '../../src/catalog';
import {getBundledSource} from '../../src/catalog/media';
import {
  advanceTime,
  getControl,
  launchApp,
  pressControls,
  queryControl,
  recordVoice,
  restartApp,
} from '../appDriver';
import {createPremiumEntitlement, readCollection} from '../fixtures/storedData';
import {CLIP_DURATION_MS} from '../standIns/audio';
import {createGuideRequests} from './playerRequests';
import {answerQuestions, startQuiz} from './practice/quizDriver';

const listLabels = pattern =>
  screen
    .getAllByLabelText(pattern)
    .map(element => element.props.accessibilityLabel);

describe('acceptance checks', () => {
  test('1: a fresh install is locked correctly', async () => {
    await launchApp({settings: {onboarded: false}});
    await pressControls('Skip');

    const labels = listLabels(/, 30 phrases/);
    expect(labels).toHaveLength(30);
    expect(labels.filter(label => !label.endsWith(', locked'))).toEqual([
      'Greetings, 30 phrases',
      'Daily Life, 30 phrases',
    ]);
  });

  test('2: a locked category opens the Paywall', async () => {
    await launchApp();
    await pressControls('Travel');

    expect(
      screen.getByText('Unlock Travel and 45 more categories'),
    ).toBeOnTheScreen();
    expect(queryControl('Search Travel')).toBeNull();
  });

  test('3: word detail shows the image and examples, and plays offline', async () => {
    const word = getItem('word_family_01');
    const {player} = await launchApp({isOnline: false});
    await pressControls('Vocabulary', 'Family', 'Mother', 'Play');

    expect(screen.getByLabelText('Picture: Mother')).toBeOnTheScreen();
    expect(screen.getByText(word.examples[0].hindi)).toBeOnTheScreen();
    expect(player.requests).toEqual(createGuideRequests(word));
  });

  test('4: a denied microphone shows guidance', async () => {
    const services = await launchApp();
    services.recorder.isPermissionGranted = false;
    await pressControls('Greetings', 'Hello', 'Record');
    expect(screen.getByText('The microphone is off')).toBeOnTheScreen();

    await pressControls('Open settings');
    expect(services.systemSettings.open).toHaveBeenCalledTimes(1);
    expect(services.files.entries.size).toBe(0);
  });

  test('5: a recording stops at 15 s, and Compare plays the guide and then the recording', async () => {
    const services = await launchApp();
    await pressControls('Greetings', 'Hello', 'Record');
    await advanceTime(20000);
    await pressControls('Compare');
    await advanceTime(2 * CLIP_DURATION_MS);

    const recording = readCollection(
      services,
      'recordings',
    ).phrase_greetings_01;
    expect(recording.durationMs).toBe(15000);
    expect(services.player.requests.map(({source}) => source)).toEqual([
      getBundledSource('phrase_greetings_01'),
      {uri: `file:///documents/${recording.filePath}`},
    ]);
  });

  test('6: favorites save and persist', async () => {
    const services = await launchApp();
    await pressControls(
      'Greetings',
      'Add to favorites: Hello',
      'Add to favorites: How are you?',
    );
    await restartApp(services);
    await pressControls('Favorites');
    expect(listLabels(/^Remove from favorites/)).toEqual([
      'Remove from favorites: How are you?',
      'Remove from favorites: Hello',
    ]);

    await pressControls('Practice');
    expect(
      screen.getByText('Save at least 4 items to practice.'),
    ).toBeOnTheScreen();
  });

  test('7: a free learner has two quiz types', async () => {
    await launchApp();
    await pressControls('Greetings', 'Practice');

    expect(listLabels(/, locked$/)).toEqual(['Phrase builder, locked']);
    expect(getControl('Listen & pick meaning')).toBeEnabled();
    expect(getControl('Meaning to Hindi')).toBeEnabled();
  });

  test('8: a purchase unlocks every category without a restart', async () => {
    await launchApp();
    await pressControls('Travel', 'Buy for $19.99 a year', 'Not now');
    expect(getControl('Search Travel')).toBeOnTheScreen();

    await pressControls('Back');
    expect(queryControl(/, locked$/)).toBeNull();
    await pressControls('Vocabulary');
    expect(queryControl(/, locked$/)).toBeNull();
  });

  test('8: a purchase unlocks every quiz type without a restart', async () => {
    await launchApp();
    await pressControls(
      'Vocabulary',
      'Family',
      'Practice',
      'Word builder',
      'Buy for $19.99 a year',
      'Not now',
    );
    expect(screen.getByText('Build the word')).toBeOnTheScreen();

    await pressControls('Close', 'Leave quiz');
    expect(getControl('Picture match')).toBeEnabled();
    expect(queryControl(/, locked$/)).toBeNull();
  });

  test('9: premium is locked after 8 days offline', async () => {
    await launchApp({
      isPremium: true,
      isOnline: false,
      entitlement: createPremiumEntitlement({checkedDaysAgo: 8}),
    });
    await pressControls('Travel');

    expect(
      screen.getByText('Connect to confirm your purchase'),
    ).toBeOnTheScreen();
    expect(queryControl('Search Travel')).toBeNull();
  });

  test('10: uncached premium audio is disabled offline', async () => {
    await launchApp({isPremium: true, isOnline: false});
    await pressControls('Health', getCategoryItems('phrase_health')[0].english);

    expect(getControl('Play')).toBeDisabled();
    expect(
      screen.getByText('Audio needs a connection the first time.'),
    ).toBeOnTheScreen();
  });

  test('11: "Favorite all missed" raises the Favorites count by 3', async () => {
    await answerQuestions(await startQuiz('Meaning to Hindi'), {missCount: 3});
    await pressControls('Favorite all missed', 'Done', 'Back', 'Back');

    expect(getControl('Favorites, 3 saved')).toBeOnTheScreen();
  });

  test('12: "Delete my recordings" removes the files', async () => {
    const {files} = await launchApp();
    await pressControls(/^Start here/);
    await recordVoice();
    await pressControls('Next');
    await recordVoice();
    expect(files.entries.size).toBe(2);

    await pressControls(
      'Back',
      'Settings',
      'Delete my recordings',
      'Delete',
      'Back',
      /^Continue/,
    );
    expect(files.entries.size).toBe(0);
    expect(queryControl('Play my recording')).toBeNull();
  });
});
