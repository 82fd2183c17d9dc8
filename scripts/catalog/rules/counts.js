import {union} from 'es-toolkit';
import {checkValue} from './checkValue';

const EXPECTED_COUNTS = [
  {kind: 'phrase', categoryCount: 30, itemCount: 30},
  {kind: 'word', categoryCount: 20, itemCount: 20},
];
const FREE_CATEGORY_IDS = [
  'phrase_greetings',
  'phrase_daily_life',
  'word_family',
  'word_friends',
];

export const checkCounts = catalog =>
  EXPECTED_COUNTS.flatMap(({kind, categoryCount, itemCount}) => {
    const categories = catalog.categories.filter(
      category => category.kind === kind,
    );
    return [
      ...checkValue(`${kind} category count`, categories.length, categoryCount),
      ...categories.flatMap((category, index) => [
        ...checkValue(
          `${category.id} item count`,
          category.items.length,
          itemCount,
        ),
        ...checkValue(
          `${category.id}.itemCount`,
          category.itemCount,
          itemCount,
        ),
        ...checkValue(`${category.id}.order`, category.order, index + 1),
      ]),
    ];
  });

export const checkTiers = ({categories}) => {
  const tierById = new Map(categories.map(({id, tier}) => [id, tier]));
  // The union also reports a free category that was removed or renamed.
  return union(FREE_CATEGORY_IDS, [...tierById.keys()]).flatMap(id =>
    checkValue(
      `${id}.tier`,
      tierById.get(id),
      FREE_CATEGORY_IDS.includes(id) ? 'free' : 'premium',
    ),
  );
};
