import {fireEvent, screen} from '@testing-library/react-native';
import {getCategory, getCategoryItems} from '../../../src/catalog';
import {getBundledSource} from '../../../src/catalog/media';
import {QUESTION_COUNT} from '../../../src/domain/quiz';
import {launchApp, performAction, pressControls} from '../../appDriver';
import {createFavorites} from '../../fixtures/storedData';
import {QUIZ_SOLVERS} from '../../quizSolvers';

/** Starts the quiz `title` in a category. Returns the `quiz` that the other functions take. */
export const startQuiz = async (
  title,
  {categoryId = 'phrase_greetings', ...options} = {},
) => {
  const {kind, name} = getCategory(categoryId);
  const services = await launchApp(options);
  if (kind === 'word') {
    await pressControls('Vocabulary');
  }
  await pressControls(name, 'Practice', title);
  return {title, items: getCategoryItems(categoryId), services};
};

/** Like startQuiz, with `items` as the favorites to practice. */
export const startFavoritesQuiz = async (title, items, options) => {
  const services = await launchApp({
    isPremium: true,
    favorites: createFavorites(items),
    ...options,
  });
  await pressControls('Favorites', 'Practice', title);
  return {title, items, services};
};

export const findQuestionItem = ({title, items, services}) => {
  const {promptField} = QUIZ_SOLVERS[title];
  if (!promptField) {
    const {source} = services.player.requests.at(-1);
    return items.find(item => getBundledSource(item.audioKey) === source);
  }
  const texts = screen.getAllByText(/./).map(({props}) => props.children);
  return items.find(item => texts.includes(item[promptField]));
};

export const getOptions = () => screen.queryAllByTestId('quiz-option');

export const findOption = (quiz, {isCorrect}) => {
  const label = findQuestionItem(quiz)[QUIZ_SOLVERS[quiz.title].optionField];
  return getOptions().find(
    option => (option.props.accessibilityLabel === label) === isCorrect,
  );
};

export const placeTiles = async texts => {
  for (const text of texts) {
    const [tile] = screen.getAllByLabelText(`Add ${text}`);
    await performAction(() => fireEvent.press(tile));
  }
};

/** Answers the open question and returns its item. An incorrect builder answer is the reversed solution. */
export const answerQuestion = async (quiz, {isCorrect = true} = {}) => {
  const item = findQuestionItem(quiz);
  const {splitTiles} = QUIZ_SOLVERS[quiz.title];
  if (splitTiles) {
    const texts = splitTiles(item.hindi);
    await placeTiles(isCorrect ? texts : texts.reverse());
    await pressControls('Check');
  } else {
    const option = findOption(quiz, {isCorrect});
    await performAction(() => fireEvent.press(option));
  }
  return item;
};

/** Answers `questionCount` questions, missing the first `missCount`. Returns the missed items. */
export const answerQuestions = async (
  quiz,
  {missCount = 0, questionCount = QUESTION_COUNT} = {},
) => {
  const items = [];
  for (let index = 0; index < questionCount; index += 1) {
    items.push(await answerQuestion(quiz, {isCorrect: index >= missCount}));
    await pressControls('Continue');
  }
  return items.slice(0, missCount);
};
