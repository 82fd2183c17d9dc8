import {maxBy, uniq} from 'es-toolkit';
import {createOptions} from './quizOptions';
import {createPhrasePuzzle, createWordPuzzle} from './quizTiles';
import {getRequiredMedium, isItemEligible, QuizType} from './quizTypes';
import {shuffleArray} from './shuffle';
import {getSpeakerForm} from './spokenForm';

export const QUESTION_COUNT = 10;

// Shuffled rounds, so that no item repeats until every item has been asked.
const drawItems = (items, random) => {
  const drawnItems = [];
  const roundCount = Math.ceil(QUESTION_COUNT / Math.max(items.length, 1));
  for (let roundIndex = 0; roundIndex < roundCount; roundIndex += 1) {
    const round = shuffleArray(items, random);
    if (round[0] === drawnItems.at(-1)) {
      round.reverse();
    }
    drawnItems.push(...round.slice(0, QUESTION_COUNT - drawnItems.length));
  }
  return drawnItems;
};

const createAnswerControls = ({
  item,
  form,
  quizType,
  hasRequiredMedia,
  random,
}) => {
  if (quizType === QuizType.WORD_BUILDER) {
    return createWordPuzzle(item, random);
  }
  if (quizType === QuizType.PHRASE_BUILDER) {
    return createPhrasePuzzle(form, random);
  }
  // A distractor's picture is shown, but its clip is never played.
  const isUsable = candidate =>
    isItemEligible(candidate, quizType) &&
    (getRequiredMedium(quizType) !== 'image' || hasRequiredMedia(candidate));
  return {options: createOptions({item, isUsable, random})};
};

/**
 * Returns QUESTION_COUNT questions about `items`, each `{item, form}` with
 * `options` or with `{solution, tiles}`. `hasRequiredMedia(item)` tells whether
 * the clip or picture that `quizType` requires is on the device.
 */
export const createQuestions = ({
  items,
  quizType,
  speakerGender,
  hasRequiredMedia,
  random,
}) => {
  const usableItems = items.filter(
    item => isItemEligible(item, quizType) && hasRequiredMedia(item),
  );
  return drawItems(usableItems, random).map(item => {
    const form = getSpeakerForm(item, speakerGender);
    return {
      item,
      form,
      ...createAnswerControls({item, form, quizType, hasRequiredMedia, random}),
    };
  });
};

/** `answers` is an array of `{item, isCorrect}`. */
export const scoreAnswers = answers => ({
  total: answers.length,
  correct: answers.filter(answer => answer.isCorrect).length,
  missedItemIds: uniq(
    answers.filter(answer => !answer.isCorrect).map(answer => answer.item.id),
  ),
});

export const findBestAttempt = (quizAttempts, {categoryId, quizType}) =>
  maxBy(
    quizAttempts.filter(
      attempt =>
        attempt.categoryId === categoryId && attempt.quizType === quizType,
    ),
    attempt => attempt.correct,
  );
