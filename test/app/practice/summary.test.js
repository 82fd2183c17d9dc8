import {screen} from '@testing-library/react-native';
import {getBundledSource} from '../../../src/catalog/media';
import {
  expirePremium,
  getControl,
  pressControls,
  queryControl,
} from '../../appDriver';
import {readCollection} from '../../fixtures/storedData';
import {answerQuestions, startQuiz} from './quizDriver';

const finishQuiz = async ({missCount}) => {
  const quiz = await startQuiz('Meaning to Hindi');
  const missedItems = await answerQuestions(quiz, {missCount});
  return {missedItems, services: quiz.services};
};

describe('the quiz summary', () => {
  test('shows the score of the saved QuizAttempt', async () => {
    const {missedItems, services} = await finishQuiz({missCount: 3});

    expect(getControl('7 of 10 correct')).toBeOnTheScreen();
    expect(readCollection(services, 'quizAttempts')).toEqual([
      {
        id: expect.any(String),
        categoryId: 'phrase_greetings',
        quizType: 'meaningToHindi',
        total: 10,
        correct: 7,
        missedItemIds: missedItems.map(item => item.id),
        finishedAt: expect.stringMatching(/^2027-01-.*Z$/),
      },
    ]);
  });

  test('plays a missed item', async () => {
    const {missedItems, services} = await finishQuiz({missCount: 1});
    await pressControls(`Play: ${missedItems[0].english}`);

    expect(services.player.requests.at(-1).source).toBe(
      getBundledSource(missedItems[0].audioKey),
    );
  });

  test('"Favorite all missed" keeps an item that was already starred', async () => {
    const {missedItems, services} = await finishQuiz({missCount: 2});
    await pressControls(
      `Add to favorites: ${missedItems[0].english}`,
      'Favorite all missed',
    );

    expect(Object.keys(readCollection(services, 'favorites'))).toEqual(
      missedItems.map(item => item.id),
    );
  });

  test('has its own state for a perfect score', async () => {
    await finishQuiz({missCount: 0});

    expect(screen.getByText('A perfect score')).toBeOnTheScreen();
    expect(queryControl('Favorite all missed')).toBeNull();
  });

  test('"Try again" starts an unanswered quiz', async () => {
    await finishQuiz({missCount: 1});
    await pressControls('Try again');

    expect(screen.getByText('1 / 10')).toBeOnTheScreen();
    expect(queryControl('Continue')).toBeNull();
  });

  test('is reached when premium lapses during the quiz, and locks the next one', async () => {
    const quiz = await startQuiz('Picture match', {
      categoryId: 'word_family',
      isPremium: true,
    });
    await expirePremium(quiz.services);
    await answerQuestions(quiz);
    expect(getControl('10 of 10 correct')).toBeOnTheScreen();

    await pressControls('Try again');
    expect(getControl(/^Buy for/)).toBeOnTheScreen();
  });
});
