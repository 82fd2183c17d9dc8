import {range} from 'es-toolkit';
import {getCategoryItems, getItem} from '../../catalog';
import {areInterchangeable, createOptions} from '../quizOptions';
import {createSeededRandom} from './seededRandom';

const DHANYAVAD = getItem('phrase_greetings_06');
const SHUKRIYA = getItem('phrase_greetings_07');

const sampleOptions = (item, isUsable = () => true) => {
  const random = createSeededRandom(1);
  return range(200).map(() => createOptions({item, isUsable, random}));
};

describe('createOptions', () => {
  test('never offers धन्यवाद as a wrong option for शुक्रिया', () => {
    expect(sampleOptions(SHUKRIYA).flat()).not.toContain(DHANYAVAD);
  });

  test('never offers two synonyms as wrong options', () => {
    const optionLists = sampleOptions(getItem('phrase_greetings_01')).filter(
      options => options.includes(SHUKRIYA),
    );

    expect(optionLists).not.toHaveLength(0);
    expect(optionLists.flat()).not.toContain(DHANYAVAD);
  });

  test('puts the correct option at every index', () => {
    const indexes = sampleOptions(SHUKRIYA).map(options =>
      options.indexOf(SHUKRIYA),
    );

    expect(new Set(indexes)).toEqual(new Set([0, 1, 2, 3]));
  });

  test('falls back to the same kind across the catalog below three distractors', () => {
    const [mother, father] = getCategoryItems('word_family');
    const isUsable = item =>
      item === father || item.categoryId !== 'word_family';

    for (const options of sampleOptions(mother, isUsable)) {
      expect(options).toEqual(expect.arrayContaining([mother, father]));
      expect(options.filter(option => option.kind === 'word')).toHaveLength(4);
    }
  });
});

describe('areInterchangeable', () => {
  const first = {english: 'Okay.', hindi: 'ठीक है।', imageKey: 'okay'};
  const second = {english: 'Water', hindi: 'पानी', imageKey: 'water'};

  test.each([
    ['English, apart from case and punctuation', {english: 'okay!'}],
    ['Hindi, apart from punctuation', {hindi: 'ठीक है?'}],
    ['picture', {imageKey: 'okay'}],
  ])('is true for the same %s', (_, sharedFields) => {
    expect(areInterchangeable(first, {...second, ...sharedFields})).toBe(true);
  });

  test('is false for different items without a synonymGroup', () => {
    expect(areInterchangeable(first, second)).toBe(false);
  });
});
