import {fireEvent, screen} from '@testing-library/react-native';
import {notificationAsync} from 'expo-haptics';
import {getBundledSource} from '../../../src/catalog/media';
import {
  advanceTime,
  getControl,
  performAction,
  pressControls,
  readCollection,
} from '../../appDriver';
import {answerQuestion, findOption, getOptions, startQuiz} from './quizDriver';

jest.mock('expo-haptics');

beforeEach(() => notificationAsync.mockClear());

describe('quiz feedback', () => {
  test('confirms a correct answer, with a haptic', async () => {
    await answerQuestion(await startQuiz('Meaning to Hindi'));

    expect(screen.getByText('Correct')).toBeOnTheScreen();
    expect(notificationAsync.mock.calls).toEqual([['success']]);
  });

  test('shows the correct text after a wrong answer, with a haptic', async () => {
    const quiz = await startQuiz('Listen & pick meaning');
    const item = await answerQuestion(quiz, {isCorrect: false});

    expect(screen.getByText('Not quite')).toBeOnTheScreen();
    expect(screen.getByText(item.hindi)).toBeOnTheScreen();
    expect(getControl(`${item.english}, correct`)).toBeOnTheScreen();
    expect(notificationAsync.mock.calls).toEqual([['error']]);
  });

  test('Meaning to Hindi plays audio only after the answer', async () => {
    const quiz = await startQuiz('Meaning to Hindi');
    const {requests} = quiz.services.player;
    expect(requests).toEqual([]);
    expect(screen.queryAllByLabelText(/play/i)).toEqual([]);

    const item = await answerQuestion(quiz);
    expect(requests).toEqual([
      {source: getBundledSource(item.audioKey), rate: 1},
    ]);
  });

  test('a listening question reveals no answer in text or labels', async () => {
    await startQuiz('Listen & pick meaning');

    expect(getOptions()).toHaveLength(4);
    expect(screen.queryAllByText(/\p{Script=Devanagari}/u)).toEqual([]);
    expect(
      screen.queryAllByLabelText(/\p{Script=Devanagari}|correct/u),
    ).toEqual([]);
  });
});

describe('a double tap in a quiz', () => {
  test('counts only the first of two options', async () => {
    const quiz = await startQuiz('Meaning to Hindi');
    const options = [false, true].map(isCorrect =>
      findOption(quiz, {isCorrect}),
    );
    await performAction(() =>
      options.forEach(option => fireEvent.press(option)),
    );

    expect(screen.getByText('Not quite')).toBeOnTheScreen();
    expect(notificationAsync).toHaveBeenCalledTimes(1);
  });

  test('on an option does not dismiss the feedback', async () => {
    await startQuiz('Meaning to Hindi');
    fireEvent.press(getOptions()[3]);
    await advanceTime(100);
    await pressControls('Continue');

    expect(screen.getByText('1 / 10')).toBeOnTheScreen();
  });

  test('on Continue does not answer the next question', async () => {
    await answerQuestion(await startQuiz('Meaning to Hindi'));
    fireEvent.press(getControl('Continue'));
    await advanceTime(100);
    await performAction(() => fireEvent.press(getOptions()[3]));

    expect(screen.getByText('2 / 10')).toBeOnTheScreen();
    expect(screen.queryByText(/^(Correct|Not quite)$/)).toBeNull();
  });
});

describe('quiz answers and Review', () => {
  test('every answer enrolls its item, and only a miss is ready today', async () => {
    const quiz = await startQuiz('Meaning to Hindi');
    const knownItem = await answerQuestion(quiz);
    await pressControls('Continue');
    const missedItem = await answerQuestion(quiz, {isCorrect: false});
    await pressControls(
      'Close',
      'Leave quiz',
      'Back',
      'Back',
      'Review, 1 ready today',
    );

    expect(Object.keys(readCollection(quiz.services, 'reviewCards'))).toEqual([
      knownItem.id,
      missedItem.id,
    ]);
    expect(screen.getByText(missedItem.english)).toBeOnTheScreen();
  });
});
