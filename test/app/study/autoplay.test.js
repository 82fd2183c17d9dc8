import {screen} from '@testing-library/react-native';
import {getCategoryItems, getItem} from '../../../src/catalog';
import {
  advanceTime,
  getControl,
  launchApp,
  performAction,
  pressControls,
} from '../../appDriver';
import {createFavorites} from '../../fixtures/storedData';
import {CLIP_DURATION_MS} from '../../standIns/audio';
import {createGuideRequests} from '../playerRequests';

const [firstItem, secondItem] = getCategoryItems('phrase_greetings');
const word = getItem('word_family_01');
const premiumItem = getItem('phrase_hotel_01');

const startListening = async (listName, options) => {
  const services = await launchApp(options);
  await pressControls(listName, 'Listen hands-free');
  return services;
};

// React renders only between calls to advanceTime, and the next item starts in an effect.
const advanceSeconds = async secondCount => {
  for (let index = 0; index < secondCount; index += 1) {
    await advanceTime(1000);
  }
};

describe('hands-free listening', () => {
  test('plays a category in order, each item twice', async () => {
    const {player} = await startListening('Greetings');
    await advanceSeconds(20);

    expect(player.requests.slice(0, 4)).toEqual(
      createGuideRequests(firstItem, firstItem, secondItem, secondItem),
    );
  });

  test('keeps the text during the pause to repeat it', async () => {
    const {player} = await startListening('Greetings');
    await advanceTime(CLIP_DURATION_MS);

    expect(screen.getByText('Your turn: say it aloud')).toBeOnTheScreen();
    expect(screen.getByText(firstItem.hindi)).toBeOnTheScreen();
    expect(player.isPlaying).toBe(false);
  });

  test('plays nothing between Pause and Resume', async () => {
    const {player} = await startListening('Greetings');
    await pressControls('Pause');
    expect(player.isPlaying).toBe(false);

    await advanceSeconds(20);
    await pressControls('Resume');
    expect(player.requests).toEqual(createGuideRequests(firstItem, firstItem));
  });

  test('skips forward and back', async () => {
    const {player} = await startListening('Greetings');
    await pressControls('Next', 'Previous');

    expect(player.requests).toEqual(
      createGuideRequests(firstItem, secondItem, firstItem),
    );
  });

  test('plays nothing after Close', async () => {
    const {player} = await startListening('Greetings');
    await advanceTime(CLIP_DURATION_MS);
    await pressControls('Close');
    await advanceSeconds(20);

    expect(player.requests).toHaveLength(1);
  });

  test('pauses when the app leaves the foreground between repetitions', async () => {
    const {appState, player} = await startListening('Greetings');
    await advanceTime(CLIP_DURATION_MS);
    await performAction(() => appState.setForeground(false));
    await advanceSeconds(20);

    expect(getControl('Resume')).toBeOnTheScreen();
    expect(player.requests).toHaveLength(1);
  });

  test('pauses when the system interrupts the clip', async () => {
    const {player} = await startListening('Greetings');
    await performAction(player.stop);

    expect(getControl('Resume')).toBeOnTheScreen();
  });

  test('plays the accessible favorites to the end', async () => {
    const {player} = await startListening('Favorites', {
      favorites: createFavorites([firstItem, premiumItem, word]),
    });
    await advanceSeconds(30);

    expect(player.requests).toEqual(
      createGuideRequests(firstItem, firstItem, word, word),
    );
    expect(getControl('Listen again')).toBeOnTheScreen();
  });

  test('follows "I speak as"', async () => {
    const item = getItem('phrase_daily_life_11');
    const {player} = await startListening('Favorites', {
      favorites: createFavorites([item]),
      settings: {speakerGender: 'female'},
    });

    expect(player.requests).toEqual(
      createGuideRequests(item.femaleSpeakerVariant),
    );
  });

  test('pauses with the connection note at an uncached clip offline', async () => {
    await startListening('Hotel', {isPremium: true, isOnline: false});

    expect(getControl('Resume')).toBeOnTheScreen();
    expect(
      screen.getByText('Audio needs a connection the first time.'),
    ).toBeOnTheScreen();
  });
});
