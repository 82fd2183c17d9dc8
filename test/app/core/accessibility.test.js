import {screen} from '@testing-library/react-native';
import {AccessibilityInfo, Dimensions} from 'react-native';
import {getItem} from '../../../src/catalog';
import {pressControls, recordVoice} from '../../appDriver';
import {openItem} from '../itemDriver';
import {answerQuestion, startQuiz} from '../practice/quizDriver';

const hello = getItem('phrase_greetings_01');
const {announceForAccessibility} = AccessibilityInfo;

beforeEach(() => announceForAccessibility.mockClear());

describe('the screen reader announces', () => {
  test('the start of a recording', async () => {
    await openItem(hello.id);

    await pressControls('Record');

    expect(announceForAccessibility).toHaveBeenLastCalledWith('Recording');
  });

  test('a saved recording', async () => {
    await openItem(hello.id);

    await recordVoice();

    expect(announceForAccessibility).toHaveBeenLastCalledWith(
      'Recording saved',
    );
  });

  test.each([
    ['Correct', true],
    ['Not quite', false],
  ])('"%s" with the answer to a question', async (title, isCorrect) => {
    const quiz = await startQuiz('Meaning to Hindi');

    const {hindi, english} = await answerQuestion(quiz, {isCorrect});

    expect(announceForAccessibility).toHaveBeenLastCalledWith(
      `${title}. ${hindi} ${english}`,
    );
  });
});

test.each([
  [1, {fontSize: 15, lineHeight: 21}],
  [2, {fontSize: 30, lineHeight: 42}],
])('body text follows a fontScale of %d', async (fontScale, expectedStyle) => {
  Dimensions.set({window: {...Dimensions.get('window'), fontScale}});

  await openItem(hello.id);

  expect(screen.getByText(hello.note)).toHaveStyle(expectedStyle);
});
