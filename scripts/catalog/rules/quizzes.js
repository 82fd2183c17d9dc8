import {
  MIN_QUIZ_ITEM_COUNT,
  getQuizTypesForKind,
  isItemEligible,
} from '../../../src/domain/quizTypes';

export const checkQuizEligibility = ({categories}) =>
  categories.flatMap(({id, kind, items}) =>
    getQuizTypesForKind(kind).flatMap(quizType => {
      const eligibleCount = items.filter(item =>
        isItemEligible({...item, kind}, quizType),
      ).length;
      return eligibleCount < MIN_QUIZ_ITEM_COUNT
        ? [
            `${id} items eligible for ${quizType}: expected at least ${MIN_QUIZ_ITEM_COUNT}, found ${eligibleCount}`,
          ]
        : [];
    }),
  );
