import {screen, within} from '@testing-library/react-native';
import {Image} from 'expo-image';
import {getCategoryItems} from '../../../src/catalog';
import {getBundledSource} from '../../../src/catalog/media';
import {getControl, launchApp, pressControls, typeText} from '../../appDriver';
import {readCollection} from '../../fixtures/storedData';
import {listRowTitles} from '../itemDriver';
import {listPlayedSources} from '../playerRequests';

const FIRST_TITLES = getCategoryItems('phrase_greetings')
  .slice(0, 5)
  .map(item => item.english);

const openGreetings = async () => {
  const services = await launchApp();
  await pressControls('Greetings');
  return services;
};

test('rows are in catalog order', async () => {
  await openGreetings();

  expect(listRowTitles().slice(0, 5)).toEqual(FIRST_TITLES);
});

test('a row shows the Hindi, the romanization and the English', async () => {
  await openGreetings();

  expect(getControl('Hello')).toHaveTextContent(
    ['नमस्ते', 'namaste', 'Hello'].join(''),
  );
});

test('a word row shows its thumbnail', async () => {
  await launchApp();
  await pressControls('Vocabulary', 'Family');

  expect(
    within(getControl('Mother')).UNSAFE_getByType(Image).props.source,
  ).toEqual(getBundledSource('word_family_01_image'));
});

test('the play button plays the clip of its row', async () => {
  const {player} = await openGreetings();
  await pressControls('Play: Thank you');

  expect(listPlayedSources(player)).toEqual([
    getBundledSource('phrase_greetings_06'),
  ]);
});

test('a second tap on the star removes the favorite', async () => {
  const services = await openGreetings();
  await pressControls(
    'Add to favorites: Hello',
    'Remove from favorites: Hello',
  );

  expect(readCollection(services, 'favorites')).toEqual({});
});

test('a row shows a star that was set in Item Detail', async () => {
  await openGreetings();
  await pressControls('Hello', 'Add to favorites: Hello', 'Back');

  expect(getControl('Remove from favorites: Hello')).toBeOnTheScreen();
});

describe('the filter', () => {
  test.each([
    ['English in any case', 'TAKE care'],
    ['romanization without diacritics', 'dhyan'],
    ['Hindi', 'ध्यान'],
  ])('matches %s', async (_, query) => {
    await openGreetings();
    await typeText('Search Greetings', query);

    expect(listRowTitles()).toEqual(['Take care.']);
  });

  test('says when nothing matches', async () => {
    await openGreetings();
    await typeText('Search Greetings', 'ticket');

    expect(screen.getByText('No matches here')).toBeOnTheScreen();
  });

  test('restores the list when it is cleared', async () => {
    await openGreetings();
    await typeText('Search Greetings', 'ticket');
    await pressControls('Clear search');

    expect(listRowTitles().slice(0, 5)).toEqual(FIRST_TITLES);
  });
});
