import {countBy, uniq} from 'es-toolkit';
import * as fc from 'fast-check';
import {allCategories, allItems, getCategoryItems} from '../../catalog';
import {createQuestions} from '../quiz';
import {areTilesCorrect} from '../quizTiles';
import {getQuizTypesForKind, isItemEligible, QuizType} from '../quizTypes';
import {getSpeakerForm} from '../spokenForm';
import {createSeededRandom} from './seededRandom';

const SPEAKER_GENDERS = ['female', 'male'];

const seedArbitrary = fc.noBias(fc.nat());

const extractLetters = text =>
  text.toLowerCase().replace(/[^\p{L}\p{M}\p{N}]/gu, '');

const joinTiles = tiles => extractLetters(tiles.map(({text}) => text).join(''));

const areDistinct = values => uniq(values).length === values.length;

// Each check function returns its named properties as booleans.
const checkOptions = ({item, options}, speakerGender) => {
  const forms = options.map(option => getSpeakerForm(option, speakerGender));
  return {
    hasFourOptions: options.length === 4,
    hasCorrectOption: options.includes(item),
    hasOneCategory: options.every(
      ({categoryId}) => categoryId === item.categoryId,
    ),
    hasDistinctHindi: areDistinct(
      forms.map(form => extractLetters(form.hindi)),
    ),
    hasDistinctRoman: areDistinct(
      forms.map(form => extractLetters(form.roman)),
    ),
    hasDistinctEnglish: areDistinct(
      options.map(option => extractLetters(option.english)),
    ),
    hasDistinctImages: areDistinct(
      options.flatMap(option => option.imageKey ?? []),
    ),
    hasNoSynonyms: areDistinct(
      options.flatMap(option => option.synonymGroup ?? []),
    ),
  };
};

const checkTiles = ({item, solution, tiles}, speakerGender) => {
  const answer = extractLetters(getSpeakerForm(item, speakerGender).hindi);
  const placedTiles = [];
  for (const text of solution) {
    placedTiles.push(
      tiles.find(tile => tile.text === text && !placedTiles.includes(tile)),
    );
  }
  return {
    spellsAnswer: joinTiles(placedTiles) === answer,
    acceptsAnswer: areTilesCorrect(placedTiles, solution),
    startsUnsolved: joinTiles(tiles.slice(0, solution.length)) !== answer,
    hasNoPunctuation: tiles.every(({text}) => /^[^\s।,?!]+$/.test(text)),
    hasDistinctIds: areDistinct(tiles.map(tile => tile.id)),
  };
};

const checkRounds = (questions, eligibleItems) => {
  const items = questions.map(question => question.item);
  const counts = Object.values(countBy(items, item => item.id));
  return {
    hasTenQuestions: items.length === 10,
    hasOnlyEligibleItems: items.every(item => eligibleItems.includes(item)),
    hasNoAdjacentRepeat: items.every(
      (item, index) => item !== items[index - 1],
    ),
    usesEveryItemFirst: counts.length === Math.min(10, eligibleItems.length),
    repeatsEvenly: Math.max(...counts) - Math.min(...counts) <= 1,
  };
};

const listViolations = properties =>
  Object.keys(properties).filter(name => !properties[name]);

const expectAnswerableQuiz = ({items, quizType, seed}) => {
  const random = createSeededRandom(seed);
  const eligibleItems = items.filter(item => isItemEligible(item, quizType));
  for (const speakerGender of SPEAKER_GENDERS) {
    const questions = createQuestions({
      items,
      quizType,
      speakerGender,
      hasRequiredMedia: () => true,
      random,
    });
    const checkQuestion = questions[0].options ? checkOptions : checkTiles;
    const results = [
      checkRounds(questions, eligibleItems),
      ...questions.map(question => checkQuestion(question, speakerGender)),
    ];

    expect(results.flatMap(listViolations)).toEqual([]);
  }
};

describe('a quiz has 10 answerable questions with one correct answer each', () => {
  test.each(
    allCategories.flatMap(({id, kind}) =>
      getQuizTypesForKind(kind).map(quizType => [id, quizType]),
    ),
  )('%s, %s', (categoryId, quizType) => {
    const items = getCategoryItems(categoryId);

    fc.assert(
      fc.property(seedArbitrary, seed =>
        expectAnswerableQuiz({items, quizType, seed}),
      ),
      {seed: 1, numRuns: 10},
    );
  });

  test.each(Object.values(QuizType))('Favorites, %s', quizType => {
    const createItemsArbitrary = (isEligible, constraints) =>
      fc.subarray(
        allItems.filter(item => isItemEligible(item, quizType) === isEligible),
        constraints,
      );

    fc.assert(
      fc.property(
        createItemsArbitrary(true, {minLength: 4, maxLength: 12}),
        createItemsArbitrary(false),
        seedArbitrary,
        (eligibleItems, ineligibleItems, seed) =>
          expectAnswerableQuiz({
            items: [...eligibleItems, ...ineligibleItems],
            quizType,
            seed,
          }),
      ),
      {seed: 1, numRuns: 50},
    );
  });
});
