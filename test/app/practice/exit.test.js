import {screen} from '@testing-library/react-native';
import {getControl, performAction, pressControls} from '../../appDriver';
import {readCollection} from '../../fixtures/storedData';
import {mockBackHandler} from '../../nativeDoubles/backHandler';
import {answerQuestions, startQuiz} from './quizDriver';

const CONFIRMATION_TITLE = 'Leave this quiz?';

const pressSystemBack = mockBackHandler();

describe('leaving a quiz', () => {
  test('"Keep going" resumes at the same question', async () => {
    const quiz = await startQuiz('Meaning to Hindi');
    await answerQuestions(quiz, {questionCount: 1});
    await pressControls('Close', 'Keep going');

    expect(screen.queryByText(CONFIRMATION_TITLE)).toBeNull();
    expect(screen.getByText('2 / 10')).toBeOnTheScreen();
  });

  test('saves no attempt', async () => {
    const quiz = await startQuiz('Meaning to Hindi');
    await answerQuestions(quiz, {questionCount: 1});
    await pressControls('Close', 'Leave quiz');

    expect(readCollection(quiz.services, 'quizAttempts') ?? []).toEqual([]);
  });

  test('stops the prompt audio', async () => {
    const {services} = await startQuiz('Listen & pick meaning');
    await pressControls('Close');
    expect(services.player.isPlaying).toBe(true);

    await pressControls('Leave quiz');
    expect(services.player.isPlaying).toBe(false);
  });

  test('Android back asks first, then returns to the chooser', async () => {
    await startQuiz('Meaning to Hindi');
    await performAction(pressSystemBack);
    expect(screen.getByText(CONFIRMATION_TITLE)).toBeOnTheScreen();

    await pressControls('Leave quiz');
    expect(getControl('Meaning to Hindi')).toBeOnTheScreen();
  });

  test('Android back leaves the summary without asking', async () => {
    await answerQuestions(await startQuiz('Meaning to Hindi'));
    await performAction(pressSystemBack);

    expect(
      getControl('Meaning to Hindi, Best score 10 / 10'),
    ).toBeOnTheScreen();
  });
});
