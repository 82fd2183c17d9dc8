import {screen} from '@testing-library/react-native';
import {delay} from 'es-toolkit';
import {getItem} from '../../../src/catalog';
import {
  advanceTime,
  getControl,
  launchApp,
  pressControls,
  typeText,
} from '../../appDriver';
import {createFavorites} from '../../fixtures/storedData';
import {openItem, swipeItem} from '../itemDriver';

test.each([
  ['a swipe to the left opens the next item', -200, 0, 3],
  ['a swipe to the right opens the previous item', 200, 0, 1],
  ['a short, fast swipe opens the next item', -40, -900, 3],
  ['a short, slow drag keeps the item', -40, 0, 2],
  ['a drag that is reversed at release keeps the item', -60, 1500, 2],
])('%s', async (_, translationX, velocityX, expectedNumber) => {
  await openItem('phrase_greetings_02');
  await swipeItem(translationX, velocityX);

  expect(
    screen.getByText(`Greetings · ${expectedNumber} of 30`),
  ).toBeOnTheScreen();
});

test.each([
  ['Next', 'I’m fine.'],
  ['Previous', 'Hello'],
])('the %s button opens the adjacent item', async (label, expectedEnglish) => {
  await openItem('phrase_greetings_02');
  await pressControls(label);

  expect(getControl(`Add to favorites: ${expectedEnglish}`)).toBeOnTheScreen();
});

test.each([
  ['Previous', 'phrase_greetings_01', 200, 'Greetings · 1 of 30'],
  ['Next', 'phrase_greetings_30', -200, 'Greetings · 30 of 30'],
])(
  '%s does not wrap around',
  async (label, itemId, translationX, expectedTitle) => {
    await openItem(itemId);
    await swipeItem(translationX);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(getControl(label)).toBeDisabled();
  },
);

test('a swipe follows the filtered list', async () => {
  await launchApp();
  await pressControls('Greetings');
  await typeText('Search Greetings', 'see you');
  await pressControls('See you again.');
  await swipeItem(-200);

  expect(screen.getByText('See you tomorrow.')).toBeOnTheScreen();
});

describe('from Favorites', () => {
  const openFirstFavorite = async () => {
    const items = [
      'word_family_01',
      'phrase_travel_01',
      'phrase_greetings_01',
    ].map(getItem);
    await launchApp({favorites: createFavorites(items)});
    await pressControls('Favorites', 'Hello');
  };

  test('a swipe skips a locked item', async () => {
    await openFirstFavorite();
    await swipeItem(-200);

    expect(getControl('Picture: Mother')).toBeOnTheScreen();
  });

  test('the open item stays in the sequence after its star is removed', async () => {
    await openFirstFavorite();
    await pressControls('Remove from favorites: Hello');

    expect(screen.getByText('Favorites · 1 of 2')).toBeOnTheScreen();
  });
});

test('Back returns to the list after several items', async () => {
  await launchApp();
  await pressControls('Greetings', 'Hello', 'Next', 'Next', 'Back');

  expect(getControl('Search Greetings')).toBeOnTheScreen();
});

test('a swipe stops the clip of the previous item', async () => {
  const {player} = await openItem('phrase_greetings_01');
  await pressControls('Play');
  await swipeItem(-200);

  expect(player.isPlaying).toBe(false);
});

test('a swipe cancels a recording that is still waiting for permission', async () => {
  const {recorder} = await openItem('phrase_greetings_01');
  recorder.requestPermission = () => delay(1000).then(() => true);
  await pressControls('Record');
  await swipeItem(-200);
  await advanceTime(1000);

  expect(recorder.isRecording).toBe(false);
});
