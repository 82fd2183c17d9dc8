import {screen} from '@testing-library/react-native';
import {BackHandler} from 'react-native';
import {
  getControl,
  performAction,
  pressControls,
  readCollection,
} from '../../appDriver';
import {answerQuestions, startQuiz} from './quizDriver';

const CONFIRMATION_TITLE = 'Leave this quiz?';

const backListeners = new Set();

jest
  .spyOn(BackHandler, 'addEventListener')
  .mockImplementation((_, listener) => {
    backListeners.add(listener);
    return {remove: () => backListeners.delete(listener)};
  });

// Android calls the newest listener first, and stops at the first that returns true.
const pressAndroidBack = () =>
  performAction(() =>
    [...backListeners].reverse().some(listener => listener()),
  );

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
    await pressAndroidBack();
    expect(screen.getByText(CONFIRMATION_TITLE)).toBeOnTheScreen();

    await pressControls('Leave quiz');
    expect(getControl('Meaning to Hindi')).toBeOnTheScreen();
  });

  test('Android back leaves the summary without asking', async () => {
    await answerQuestions(await startQuiz('Meaning to Hindi'));
    await pressAndroidBack();

    expect(
      getControl('Meaning to Hindi, Best score 10 / 10'),
    ).toBeOnTheScreen();
  });
});
