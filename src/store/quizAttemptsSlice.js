import {nanoid} from 'nanoid';

// Keeps the stored value well under Android's 2 MB read limit.
const MAX_ATTEMPT_COUNT = 1000;

export const createQuizAttemptsSlice = set => ({
  quizAttempts: [],

  /** `result` is `{categoryId, quizType, total, correct, missedItemIds}`. */
  saveQuizAttempt: result =>
    set(state => {
      const attempt = {
        id: nanoid(),
        ...result,
        finishedAt: new Date().toISOString(),
      };
      return {
        quizAttempts: [...state.quizAttempts, attempt].slice(
          -MAX_ATTEMPT_COUNT,
        ),
      };
    }),
});
