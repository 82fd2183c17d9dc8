import {sortBy} from 'es-toolkit';
import {allItems} from '../../src/catalog';
import {MIN_QUIZ_ITEM_COUNT} from '../../src/domain/quizTypes';

/** Returns enough items of `kind` for a quiz: those with the most parts after `splitText`. */
export const findLongestItems = (kind, splitText) =>
  sortBy(
    allItems.filter(item => item.kind === kind),
    [item => splitText(item.hindi).length],
  ).slice(-MIN_QUIZ_ITEM_COUNT);
