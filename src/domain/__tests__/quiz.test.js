import {getCategoryItems, getItem} from '../../catalog';
import {createQuestions, findBestAttempt, scoreAnswers} from '../quiz';
import {isItemEligible, QuizType} from '../quizTypes';
import {createSeededRandom} from './seededRandom';

const words = getCategoryItems('word_family');

describe('createQuestions with partly cached media', () => {
  const cachedWords = words.slice(0, 4);
  const createQuiz = quizType =>
    createQuestions({
      items: words,
      quizType,
      speakerGender: null,
      hasRequiredMedia: item => cachedWords.includes(item),
      random: createSeededRandom(1),
    });

  test('asks no listening question without its audio', () => {
    const questions = createQuiz(QuizType.LISTEN_PICK_MEANING);

    expect(new Set(questions.map(({item}) => item))).toEqual(
      new Set(cachedWords),
    );
  });

  test('offers no picture option without its image', () => {
    const questions = createQuiz(QuizType.PICTURE_MATCH);

    expect(new Set(questions.flatMap(({options}) => options))).toEqual(
      new Set(cachedWords),
    );
  });
});

describe('isItemEligible', () => {
  const phrase = getItem('phrase_greetings_02');

  test.each([
    [QuizType.PICTURE_MATCH, 'a phrase', phrase],
    [
      QuizType.PICTURE_MATCH,
      'a general term',
      {...words[0], isGeneralTerm: true},
    ],
    [QuizType.WORD_BUILDER, 'a phrase', phrase],
    [QuizType.PHRASE_BUILDER, 'a word', words[0]],
    [QuizType.PHRASE_BUILDER, 'a one-word phrase', {...phrase, hindi: 'नमस्ते'}],
    [
      QuizType.PHRASE_BUILDER,
      'one repeated word',
      {...phrase, hindi: 'बस, बस!'},
    ],
  ])('%s excludes %s', (quizType, _, item) => {
    expect(isItemEligible(item, quizType)).toBe(false);
  });
});

describe('scoreAnswers', () => {
  test('counts every answer, and lists an item missed twice once', () => {
    const score = scoreAnswers([
      {item: words[0], isCorrect: false},
      {item: words[1], isCorrect: true},
      {item: words[0], isCorrect: false},
    ]);

    expect(score).toEqual({total: 3, correct: 1, missedItemIds: [words[0].id]});
  });
});

describe('findBestAttempt', () => {
  const quiz = {categoryId: 'word_family', quizType: QuizType.WORD_BUILDER};

  test('returns the highest score of the same category and type', () => {
    const attempts = [
      {...quiz, correct: 8},
      {...quiz, correct: 5},
      {...quiz, categoryId: 'favorites', correct: 10},
      {...quiz, quizType: QuizType.PICTURE_MATCH, correct: 9},
    ];

    expect(findBestAttempt(attempts, quiz)).toBe(attempts[0]);
  });

  test('returns undefined before the first attempt', () => {
    expect(findBestAttempt([], quiz)).toBeUndefined();
  });
});
