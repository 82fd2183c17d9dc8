import {fireEvent, screen} from '@testing-library/react-native';
import {notificationAsync} from 'expo-haptics';
import {
  advanceTime,
  getControl,
  performAction,
  pressControls,
} from '../../appDriver';
import {readCollection} from '../../fixtures/storedData';
import {createGuideRequests} from '../playerRequests';
import {answerQuestion, findOption, getOptions, startQuiz} from './quizDriver';

jest.mock('expo-haptics');

beforeEach(() => notificationAsync.mockClear());

describe('quiz feedback', () => {
  test('confirms a correct answer', async () => {
    await answerQuestion(await startQuiz('Meaning to Hindi'));

    expect(screen.getByText('Correct')).toBeOnTheScreen();
  });

  test('shows the correct text after a wrong answer', async () => {
    const quiz = await startQuiz('Listen & pick meaning');
    const item = await answerQuestion(quiz, {isCorrect: false});

    expect(screen.getByText('Not quite')).toBeOnTheScreen();
    expect(screen.getByText(item.hindi)).toBeOnTheScreen();
    expect(getControl(`${item.english}, correct`)).toBeOnTheScreen();
  });

  test.each([
    ['success', true],
    ['error', false],
  ])(
    'has the %s haptic when isCorrect is %s',
    async (expectedType, isCorrect) => {
      await answerQuestion(await startQuiz('Meaning to Hindi'), {isCorrect});

      expect(notificationAsync.mock.calls).toEqual([[expectedType]]);
    },
  );

  test('Meaning to Hindi plays audio only after the answer', async () => {
    const quiz = await startQuiz('Meaning to Hindi');
    const {requests} = quiz.services.player;
    expect(requests).toEqual([]);
    expect(screen.queryAllByLabelText(/play/i)).toEqual([]);

    const item = await answerQuestion(quiz);
    expect(requests).toEqual(createGuideRequests(item));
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

describe('after one correct answer and one miss', () => {
  let quiz;
  let knownItem;
  let missedItem;

  beforeEach(async () => {
    quiz = await startQuiz('Meaning to Hindi');
    knownItem = await answerQuestion(quiz);
    await pressControls('Continue');
    missedItem = await answerQuestion(quiz, {isCorrect: false});
  });

  test('both items are enrolled in Review', () => {
    expect(Object.keys(readCollection(quiz.services, 'reviewCards'))).toEqual([
      knownItem.id,
      missedItem.id,
    ]);
  });

  test('only the missed item is due today', async () => {
    await pressControls(
      'Close',
      'Leave quiz',
      'Back',
      'Back',
      'Review, 1 ready today',
    );

    expect(screen.getByText(missedItem.english)).toBeOnTheScreen();
  });
});
