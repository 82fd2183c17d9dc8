import {getCategoryItems} from '../../src/catalog';
import {splitAksharas} from '../../src/domain/aksharas';
import {createFavorites} from '../../test/fixtures/storedData';
import {findLongestItems} from '../support/longestItems';
import {answerQuestion, finishQuiz} from '../support/quiz';
import {failDownloads, waitForText} from './steps';

const greetings = getCategoryItems('phrase_greetings');

const MEANING_QUIZ = {title: 'Meaning to Hindi', items: greetings};
const OPEN_MEANING_QUIZ = ['Greetings', 'Practice', MEANING_QUIZ.title];

// Favorites holds only the four longest items of `kind`, so every question is a worst case.
const createLongestItemScene = (kind, ...steps) => ({
  options: {
    isPremium: true,
    favorites: createFavorites(findLongestItems(kind, splitAksharas)),
  },
  steps: ['Favorites', 'Practice', ...steps],
});

const failBundledAudio = page => page.route(/\.mp3/, route => route.abort());

export const PRACTICE_SCENES = {
  'practice-free': {steps: ['Vocabulary', 'Family', 'Practice']},
  'practice-offline': {
    prepare: failDownloads,
    options: {isPremium: true},
    steps: ['Health', 'Practice'],
  },
  'practice-favorites': createLongestItemScene('phrase'),
  'practice-too-few-favorites': {
    options: {favorites: createFavorites(greetings.slice(0, 2))},
    steps: ['Favorites', 'Practice'],
  },
  'quiz-listen': {steps: ['Greetings', 'Practice', 'Listen & pick meaning']},
  'quiz-audio-failed': {
    prepare: failBundledAudio,
    steps: [
      'Greetings',
      'Practice',
      'Listen & pick meaning',
      waitForText('Skip question'),
    ],
  },
  'quiz-meaning': createLongestItemScene('phrase', 'Meaning to Hindi'),
  'quiz-correct': {
    steps: [...OPEN_MEANING_QUIZ, page => answerQuestion(page, MEANING_QUIZ)],
  },
  'quiz-incorrect': {
    steps: [
      ...OPEN_MEANING_QUIZ,
      page => answerQuestion(page, {...MEANING_QUIZ, isCorrect: false}),
    ],
  },
  'quiz-picture': {
    options: {isPremium: true},
    steps: ['Vocabulary', 'Food & Drink', 'Practice', 'Picture match'],
  },
  'quiz-word-builder': createLongestItemScene(
    'word',
    'Word builder',
    /^Add /,
    /^Add /,
  ),
  'quiz-phrase-builder': createLongestItemScene(
    'phrase',
    'Phrase builder',
    /^Add /,
    /^Add /,
    /^Add /,
  ),
  'quiz-exit': {steps: [...OPEN_MEANING_QUIZ, 'Close']},
  'quiz-summary': {
    steps: [
      ...OPEN_MEANING_QUIZ,
      page => finishQuiz(page, {...MEANING_QUIZ, missCount: 3}),
    ],
  },
  'quiz-perfect': {
    steps: [...OPEN_MEANING_QUIZ, page => finishQuiz(page, MEANING_QUIZ)],
  },
};
