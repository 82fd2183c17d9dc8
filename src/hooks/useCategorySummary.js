import {memoize} from 'es-toolkit';
import {allCategories, getCategoryItems} from '../catalog';
import {formatCount} from '../domain/format';
import {countLearnedItems} from '../domain/review';
import {useAppStore} from './appContext';

// Home stays mounted, so its selectors run on every store update.
const getLearnedCounts = memoize(
  reviewCards =>
    new Map(
      allCategories.map(({id}) => [
        id,
        countLearnedItems(getCategoryItems(id), reviewCards),
      ]),
    ),
  {cache: new WeakMap()},
);

export const useCategorySummary = category => {
  const learnedCount = useAppStore(state =>
    getLearnedCounts(state.reviewCards).get(category.id),
  );
  const countLabel = formatCount(category.itemCount, category.kind);
  return {
    learnedFraction: learnedCount / category.itemCount,
    summary:
      learnedCount > 0
        ? `${countLabel} · ${learnedCount}\u00A0learned`
        : countLabel,
  };
};
