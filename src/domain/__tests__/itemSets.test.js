import {range} from 'es-toolkit';
import {FAVORITES_ID, getItemSet, getItemSetName} from '../itemSets';

/** `itemIds` are in the order in which they were saved. */
const listFavoriteIds = itemIds =>
  getItemSet(
    FAVORITES_ID,
    Object.fromEntries(itemIds.map(itemId => [itemId, {itemId}])),
  ).map(item => item.id);

describe('getItemSet', () => {
  test('returns every item of a category in order', () => {
    expect(getItemSet('word_family', {})).toMatchObject(
      range(1, 21).map(order => ({categoryId: 'word_family', order})),
    );
  });

  test('lists favorite phrases before favorite words', () => {
    expect(listFavoriteIds(['phrase_greetings_01', 'word_family_01'])).toEqual([
      'phrase_greetings_01',
      'word_family_01',
    ]);
  });

  test('lists the newest favorite of a kind first', () => {
    expect(
      listFavoriteIds(['word_family_02', 'word_family_03', 'word_family_01']),
    ).toEqual(['word_family_01', 'word_family_03', 'word_family_02']);
  });

  test('omits a favorite that the catalog does not contain', () => {
    expect(listFavoriteIds(['phrase_unknown_01', 'word_family_01'])).toEqual([
      'word_family_01',
    ]);
  });
});

test.each([
  [FAVORITES_ID, 'Favorites'],
  ['phrase_daily_life', 'Daily Life'],
])('getItemSetName names %s "%s"', (categoryId, expectedName) => {
  expect(getItemSetName(categoryId)).toBe(expectedName);
});
