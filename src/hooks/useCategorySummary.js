import {getCategoryItems} from '../catalog';
import {formatCount} from '../domain/format';
import {countLearnedItems} from '../domain/review';
import {useAppStore} from './appContext';

export const useCategorySummary = category => {
  const learnedCount = useAppStore(state =>
    countLearnedItems(getCategoryItems(category.id), state.reviewCards),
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
