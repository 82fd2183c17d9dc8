import {screen} from '@testing-library/react-native';
import {getCategoryItems} from '../../../src/catalog';
import {
  getControl,
  launchApp,
  pressControls,
  queryControl,
} from '../../appDriver';
import {createFavorites, readCollection} from '../../fixtures/storedData';
import {answerQuestions, startFavoritesQuiz} from './quizDriver';

const phrases = getCategoryItems('phrase_greetings').slice(1, 5);
const words = getCategoryItems('word_family').slice(0, 2);
const premiumItems = getCategoryItems('phrase_travel').slice(0, 4);

const openChooser = async (items, options) => {
  await launchApp({favorites: createFavorites(items), ...options});
  await pressControls('Favorites', 'Practice');
};

describe('Practice from Favorites', () => {
  test('needs at least 4 favorites', async () => {
    await openChooser(phrases.slice(0, 3));

    expect(
      screen.getByText('Save at least 4 items to practice.'),
    ).toBeOnTheScreen();
    expect(queryControl('Meaning to Hindi')).toBeNull();
  });

  test('gives a free learner the two free types', async () => {
    await openChooser(phrases);

    expect(getControl('Listen & pick meaning')).toBeEnabled();
    expect(getControl('Meaning to Hindi')).toBeEnabled();
    expect(screen.getAllByLabelText(/(match|builder), locked$/)).toHaveLength(
      3,
    );
  });

  test('says how many eligible items a type is missing', async () => {
    await openChooser([...phrases, ...words], {isPremium: true});

    expect(getControl('Word builder, Save 2 more words')).toBeDisabled();
    expect(getControl('Phrase builder')).toBeEnabled();
  });

  test('does not count locked favorites toward the minimum', async () => {
    await openChooser([...phrases.slice(0, 3), ...premiumItems]);

    expect(getControl('Meaning to Hindi, Save 1 more item')).toBeDisabled();
  });

  test('says that Premium would unlock more favorites', async () => {
    await openChooser([...phrases.slice(0, 3), ...premiumItems]);

    expect(getControl('Meaning to Hindi')).toHaveTextContent(
      /or unlock Premium/,
    );
  });

  test('a purchase returns to the chooser when the type has too few items', async () => {
    await openChooser(phrases);
    await pressControls('Word builder', /^Buy for/, 'Not now');

    expect(getControl('Word builder, Save 4 more words')).toBeDisabled();
  });

  test('asks 10 questions about the accessible favorites only', async () => {
    const freeItems = [...phrases.slice(0, 2), ...words];
    const quiz = await startFavoritesQuiz(
      'Meaning to Hindi',
      [...freeItems, ...premiumItems],
      {isPremium: false},
    );
    await answerQuestions(quiz, {missCount: 10});

    const [attempt] = readCollection(quiz.services, 'quizAttempts');
    expect(attempt).toMatchObject({categoryId: 'favorites', total: 10});
    expect(attempt.missedItemIds.sort()).toEqual(freeItems.map(({id}) => id));
  });
});
