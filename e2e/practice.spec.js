import {expect, test} from '@playwright/test';
import {getCategoryItems} from '../src/catalog';
import {splitAksharas} from '../src/domain/aksharas';
import {splitWords} from '../src/domain/words';
import {createFavorites} from '../test/fixtures/storedData';
import {getControl, getText, launchApp, pressControls} from './support/app';
import {findLongestItems} from './support/longestItems';
import {trackPlayback} from './support/playback';
import {answerQuestion, finishQuiz} from './support/quiz';

const GREETINGS = {
  controlNames: ['Greetings'],
  items: getCategoryItems('phrase_greetings'),
};
const FAMILY = {
  controlNames: ['Vocabulary', 'Family'],
  items: getCategoryItems('word_family'),
};

for (const [title, {controlNames, items}] of [
  ['Listen & pick meaning', GREETINGS],
  ['Meaning to Hindi', GREETINGS],
  ['Picture match', FAMILY],
  ['Word builder', FAMILY],
  ['Phrase builder', GREETINGS],
]) {
  test(`${title} plays to its summary`, async ({page}) => {
    await trackPlayback(page);
    await launchApp(page, {isPremium: true});
    await pressControls(page, ...controlNames, 'Practice', title);
    await finishQuiz(page, {title, items});
    await expect(getText(page, 'A perfect score')).toBeVisible();

    await pressControls(page, 'Done');
    await expect(getControl(page, title)).toContainText('Best score 10 / 10');
  });
}

test('missed items become a Favorites quiz', async ({page}) => {
  const quiz = {title: 'Meaning to Hindi', items: GREETINGS.items};
  await launchApp(page);
  await pressControls(page, 'Greetings', 'Practice', quiz.title);
  await finishQuiz(page, {...quiz, missCount: 4});
  await pressControls(page, 'Favorite all missed', 'Done', 'Back', 'Back');
  await pressControls(page, 'Favorites, 4 saved', 'Practice', quiz.title);
  await finishQuiz(page, quiz);

  await expect(getControl(page, '10 of 10 correct')).toBeVisible();
});

test.describe('at 320 × 568', () => {
  test.use({viewport: {width: 320, height: 568}});

  for (const [title, items] of [
    ['Meaning to Hindi', findLongestItems('phrase', splitAksharas)],
    ['Phrase builder', findLongestItems('phrase', splitWords)],
    ['Word builder', findLongestItems('word', splitAksharas)],
  ]) {
    test(`${title} fits its longest items without scrolling`, async ({
      page,
    }) => {
      await launchApp(page, {
        isPremium: true,
        favorites: createFavorites(items),
      });
      await pressControls(page, 'Favorites', 'Practice', title);

      for (const index of items.keys()) {
        await getText(page, `${index + 1} / 10`).waitFor();
        const controls = getControl(page, /^Add /).or(
          page.getByTestId('quiz-option'),
        );
        for (const control of await controls.all()) {
          await expect(control).toBeInViewport({ratio: 0.99});
        }
        await answerQuestion(page, {title, items});
        await pressControls(page, 'Continue');
      }
    });
  }
});
