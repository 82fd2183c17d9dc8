import {mapValues} from 'es-toolkit';
import {getCategoryItems, getItem} from '../../src/catalog';
import {
  createDueReviewCards,
  createFavorites,
} from '../../test/fixtures/storedData';
import {recordVoice} from '../support/app';
import {createItemScene, longestPhrase, typeText, waitForText} from './steps';

const greetings = getCategoryItems('phrase_greetings');

const learnedCards = mapValues(
  createDueReviewCards(greetings.slice(0, 18)),
  card => ({
    ...card,
    correctDates: ['2027-01-01', '2027-01-03'],
  }),
);

const RETURNING_LEARNER = {
  settings: {lastItemId: 'phrase_greetings_02'},
  favorites: createFavorites(
    [
      'word_family_09',
      'word_friends_01',
      'phrase_travel_02',
      'phrase_greetings_04',
      'phrase_greetings_01',
    ].map(getItem),
  ),
  reviewCards: learnedCards,
};

const FIRST_LAUNCH = {settings: {onboarded: false}};

const waitForPage = number => page =>
  page.getByLabel(`Page ${number} of 3`).waitFor();

const breakStorageMethod = (page, method) =>
  page.addInitScript(name => {
    const original = Storage.prototype[name];
    Storage.prototype[name] = function (key, value) {
      if (key === 'boliye/favorites') {
        throw new Error(`Simulated ${name} failure.`);
      }
      return original.call(this, key, value);
    };
  }, method);

const breakTextNormalization = page =>
  page.evaluate(() => {
    delete String.prototype.normalize;
  });

export const BROWSE_SCENES = {
  'onboarding-1': {options: FIRST_LAUNCH},
  'onboarding-2': {options: FIRST_LAUNCH, steps: ['Next', waitForPage(2)]},
  'onboarding-3': {
    options: FIRST_LAUNCH,
    steps: ['Next', waitForPage(2), 'Next', waitForPage(3)],
  },
  'home-first-launch': {},
  'home-phrases': {options: RETURNING_LEARNER},
  'home-vocabulary': {options: RETURNING_LEARNER, steps: ['Vocabulary']},
  'list-phrases': {options: RETURNING_LEARNER, steps: ['Greetings']},
  'list-words': {steps: ['Vocabulary', 'Family']},
  'list-no-matches': {
    steps: ['Greetings', typeText('Search Greetings', 'ticket')],
  },
  'detail-phrase': createItemScene('phrase_daily_life_11', {
    settings: {speakerGender: 'female'},
    steps: [recordVoice],
  }),
  'detail-speaker-prompt': createItemScene('phrase_daily_life_19'),
  'detail-casual': createItemScene('phrase_greetings_21'),
  'detail-longest': createItemScene(longestPhrase.id),
  'detail-word': createItemScene('word_family_09'),
  'detail-recording': createItemScene('phrase_greetings_04', {
    steps: ['Record', waitForText('1 / 15 s')],
  }),
  'detail-microphone-denied': createItemScene('phrase_greetings_04', {
    prepare: page => page.context().clearPermissions(),
    steps: ['Record', waitForText('The microphone is off')],
  }),
  'favorites-empty': {steps: ['Favorites']},
  favorites: {options: RETURNING_LEARNER, steps: ['Favorites']},
  'favorites-undo': {
    options: RETURNING_LEARNER,
    steps: ['Favorites', 'Remove from favorites: Hello'],
  },
  'storage-read-error': {prepare: page => breakStorageMethod(page, 'getItem')},
  'storage-newer-version': {
    prepare: page =>
      page.addInitScript(() =>
        localStorage.setItem('boliye/favorites', '{"version": 999}'),
      ),
  },
  'render-error': {
    steps: [
      'Greetings',
      breakTextNormalization,
      typeText('Search Greetings', 'hello'),
      waitForText('Something went wrong'),
    ],
  },
  'storage-write-error': {
    prepare: page => breakStorageMethod(page, 'setItem'),
    steps: ['Greetings', 'Add to favorites: Hello'],
  },
};
