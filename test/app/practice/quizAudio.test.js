import {screen} from '@testing-library/react-native';
import {getControl, launchApp, pressControls} from '../../appDriver';
import {readCollection} from '../../fixtures/storedData';
import {
  answerQuestion,
  answerQuestions,
  getOptions,
  startQuiz,
} from './quizDriver';

const startQuizWithFailingAudio = async () => {
  const services = await launchApp();
  services.player.shouldFail = true;
  await pressControls('Greetings', 'Practice', 'Listen & pick meaning');
  return services;
};

describe('quiz audio', () => {
  test('the prompt can be replayed at either speed', async () => {
    const {services} = await startQuiz('Listen & pick meaning');
    await pressControls('Slow play', 'Play again');

    const [{source}] = services.player.requests;
    expect(services.player.requests).toEqual(
      [1, 0.75, 1].map(rate => ({source, rate})),
    );
  });

  test('a listening question has no options until its audio plays', async () => {
    const {player} = await startQuizWithFailingAudio();
    expect(getOptions()).toHaveLength(0);

    player.shouldFail = false;
    await pressControls('Play again');
    expect(getOptions()).toHaveLength(4);
  });

  test('a question skipped after an audio failure is not a miss', async () => {
    const quiz = await startQuiz('Listen & pick meaning');
    const {player} = quiz.services;
    player.shouldFail = true;
    await pressControls('Play again');
    player.shouldFail = false;
    await pressControls('Skip question');
    await answerQuestions(quiz, {questionCount: 9});

    expect(readCollection(quiz.services, 'quizAttempts')).toMatchObject([
      {total: 9, correct: 9, missedItemIds: []},
    ]);
  });

  test('a quiz with every question skipped saves no attempt', async () => {
    const services = await startQuizWithFailingAudio();
    await pressControls(...Array(10).fill('Skip question'));

    expect(screen.getByText('No score this time')).toBeOnTheScreen();
    expect(readCollection(services, 'quizAttempts') ?? []).toEqual([]);
  });

  test('a text quiz runs offline without audio', async () => {
    const quiz = await startQuiz('Meaning to Hindi', {
      categoryId: 'phrase_hotel',
      isPremium: true,
      isOnline: false,
    });
    await answerQuestion(quiz);

    expect(screen.getByText('Correct')).toBeOnTheScreen();
    expect(getControl('Play the answer')).toBeDisabled();
    expect(screen.queryByText('That audio couldn’t be played.')).toBeNull();
  });
});
