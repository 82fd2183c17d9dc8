import {getItem} from '../../src/catalog';
import {
  createDueReviewCards,
  createFavorites,
} from '../../test/fixtures/storedData';
import {recordVoice} from '../support/app';
import {createItemScene, longestPhrase, typeText} from './steps';

const SEARCH = 'Search English or Hindi';

const items = ['phrase_daily_life_08', 'word_family_09'].map(getItem);

const createReviewScene = (...steps) => ({
  options: {reviewCards: createDueReviewCards(items)},
  steps: ['Review', ...steps],
});

export const STUDY_SCENES = {
  'search-suggestions': {steps: [SEARCH]},
  'search-results': {steps: [SEARCH, typeText(SEARCH, 'paani')]},
  'search-no-results': {steps: [SEARCH, typeText(SEARCH, 'xylophone')]},
  'review-empty': {steps: ['Review']},
  'review-prompt': createReviewScene(),
  'review-answer': createReviewScene(recordVoice, 'Show answer'),
  'review-word': createReviewScene('Show answer', 'Got it', 'Show answer'),
  'review-more': createReviewScene(
    'Show answer',
    'Got it',
    'Show answer',
    'Again',
  ),
  'review-finished': createReviewScene(
    'Show answer',
    'Got it',
    'Show answer',
    'Got it',
  ),
  'sounds-letters': {steps: ['Sounds']},
  'sounds-pairs': {steps: ['Sounds', 'Tricky pairs']},
  autoplay: {steps: ['Greetings', 'Listen hands-free', 'Next']},
  'autoplay-paused': {
    steps: ['Vocabulary', 'Family', 'Listen hands-free', 'Pause'],
  },
  'autoplay-finished': {
    options: {favorites: createFavorites(items)},
    steps: ['Favorites', 'Listen hands-free', 'Next', 'Next'],
  },
  'full-screen-card': createItemScene('phrase_daily_life_06', {
    steps: ['Show full screen'],
  }),
  'full-screen-card-longest': createItemScene(longestPhrase.id, {
    steps: ['Show full screen'],
  }),
};
