import {createReviewCard, gradeReviewCard} from '../domain/review';

export const createReviewSlice = (set, get) => {
  const getOrCreateCard = item =>
    get().reviewCards[item.id] ?? createReviewCard(item, Date.now());

  const saveCard = card =>
    set(state => ({reviewCards: {...state.reviewCards, [card.itemId]: card}}));

  return {
    // Keyed by item id.
    reviewCards: {},

    enrollItem: item => saveCard(getOrCreateCard(item)),

    gradeItem: (item, isCorrect) =>
      saveCard(gradeReviewCard(getOrCreateCard(item), isCorrect, Date.now())),
  };
};
