import {QUESTION_COUNT} from '../../src/domain/quiz';
import {QUIZ_SOLVERS} from '../../test/quizSolvers';
import {getText, pressControls} from './app';
import {getPlaybackLog} from './playback';

const findDisplayedItem = async (page, items, field) => {
  const lines = (await page.locator('body').innerText()).split('\n');
  return items.find(item => lines.includes(item[field]));
};

// Needs trackPlayback and bundled clips, whose URLs contain their audio key.
const findPlayedItem = async (page, items) => {
  const previousLog = await getPlaybackLog(page);
  await pressControls(page, 'Play again');
  // Playback starts asynchronously, after the click has resolved.
  await page.waitForFunction(
    count => window.playbackLog.startedUrls.length > count,
    previousLog.startedUrls.length,
  );
  const {startedUrls} = await getPlaybackLog(page);
  return items.find(item => startedUrls.at(-1).includes(`${item.audioKey}.`));
};

/** Answers the open question of the quiz `title`. Only a multiple-choice answer can be incorrect. */
export const answerQuestion = async (
  page,
  {title, items, isCorrect = true},
) => {
  const {promptField, optionField, splitTiles} = QUIZ_SOLVERS[title];
  await page.getByRole('progressbar').waitFor();
  const item = promptField
    ? await findDisplayedItem(page, items, promptField)
    : await findPlayedItem(page, items);
  if (splitTiles) {
    await pressControls(
      page,
      ...splitTiles(item.hindi).map(text => `Add ${text}`),
      'Check',
    );
    return;
  }
  const labelSelector = `[aria-label=${JSON.stringify(item[optionField])}]`;
  await page
    .getByTestId('quiz-option')
    .and(page.locator(isCorrect ? labelSelector : `:not(${labelSelector})`))
    .first()
    .click();
};

export const finishQuiz = async (page, {missCount = 0, ...quiz}) => {
  for (let index = 0; index < QUESTION_COUNT; index += 1) {
    await getText(page, `${index + 1} / ${QUESTION_COUNT}`).waitFor();
    await answerQuestion(page, {...quiz, isCorrect: index >= missCount});
    await pressControls(page, 'Continue');
  }
};
