import {createCatalog} from '../../__tests__/fixtures';
import {checkCounts, checkTiers} from '../counts';

describe('checkCounts', () => {
  test.each([
    'phrase category count: expected 30, found 1',
    'word category count: expected 20, found 1',
    'phrase_greetings item count: expected 30, found 1',
    'word_colors item count: expected 20, found 1',
    'word_colors.itemCount: expected 20, found 1',
  ])('reports "%s"', expectedError => {
    expect(checkCounts(createCatalog())).toContain(expectedError);
  });

  test('reports a category whose order differs from its index', () => {
    const catalog = createCatalog();
    catalog.categories[1].order = 7;

    expect(checkCounts(catalog)).toContain(
      'word_colors.order: expected 1, found 7',
    );
  });
});

describe('checkTiers', () => {
  test('reports a free category marked premium', () => {
    const categories = [{id: 'word_family', tier: 'premium'}];

    expect(checkTiers({categories})).toContain(
      'word_family.tier: expected "free", found "premium"',
    );
  });

  test('reports a premium category marked free', () => {
    const categories = [{id: 'word_colors', tier: 'free'}];

    expect(checkTiers({categories})).toContain(
      'word_colors.tier: expected "premium", found "free"',
    );
  });

  test('reports a missing free category', () => {
    expect(checkTiers({categories: []})).toContain(
      'word_family.tier: expected "free", found undefined',
    );
  });
});
