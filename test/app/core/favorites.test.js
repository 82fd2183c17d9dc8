import {screen} from '@testing-library/react-native';
import {getItem} from '../../../src/catalog';
import {
  getControl,
  launchApp,
  pressControls,
  queryControl,
} from '../../appDriver';
import {createFavorites, readCollection} from '../../fixtures/storedData';
import {listRowTitles} from '../itemDriver';

const hello = getItem('phrase_greetings_01');
const thanks = getItem('phrase_greetings_07');
const mother = getItem('word_family_01');
const lockedPhrase = getItem('phrase_travel_01');

const openFavorites = async items => {
  const services = await launchApp({favorites: createFavorites(items)});
  await pressControls('Favorites');
  return services;
};

test('the empty state says how to save an item', async () => {
  await openFavorites([]);

  expect(
    screen.getByText('Tap the star on any item to save it here.'),
  ).toBeOnTheScreen();
});

test('favorites are grouped into Phrases and Words', async () => {
  await openFavorites([hello, mother, thanks]);

  expect(screen.getByText('Phrases · 2')).toBeOnTheScreen();
  expect(screen.getByText('Words · 1')).toBeOnTheScreen();
  expect(listRowTitles()).toEqual(['Thanks', 'Hello', 'Mother']);
});

test('the star removes a row', async () => {
  await openFavorites([hello, mother]);
  await pressControls('Remove from favorites: Hello');

  expect(listRowTitles()).toEqual(['Mother']);
});

test('Undo restores a removed favorite', async () => {
  await openFavorites([hello]);
  await pressControls('Remove from favorites: Hello', 'Undo');

  expect(listRowTitles()).toEqual(['Hello']);
});

test('an unknown favorite is hidden and kept in storage', async () => {
  const services = await openFavorites([
    hello,
    {id: 'phrase_unknown_01', kind: 'phrase'},
  ]);
  await pressControls('Remove from favorites: Hello');

  expect(listRowTitles()).toEqual([]);
  expect(Object.keys(readCollection(services, 'favorites'))).toEqual([
    'phrase_unknown_01',
  ]);
});

describe('a locked favorite', () => {
  test('is listed with a lock and cannot be played', async () => {
    await openFavorites([lockedPhrase]);

    expect(getControl(`${lockedPhrase.english}, locked`)).toBeOnTheScreen();
    expect(queryControl(/^Play: /)).toBeNull();
  });

  test('opens the Paywall', async () => {
    await openFavorites([lockedPhrase]);
    await pressControls(lockedPhrase.english);

    expect(getControl(/^Buy/)).toBeOnTheScreen();
  });

  test('can be removed, but not added again', async () => {
    const services = await openFavorites([lockedPhrase]);
    await pressControls(`Remove from favorites: ${lockedPhrase.english}`);

    expect(readCollection(services, 'favorites')).toEqual({});
    expect(queryControl('Undo')).toBeNull();
  });
});
