import {allItems, getCategoryItems} from '../catalog';
import {shuffleArray} from './shuffle';
import {splitWords} from './words';

const OPTION_COUNT = 4;

const normalizeText = text => splitWords(text.toLowerCase()).join(' ');

const haveSameValue = (first, second, field) =>
  first[field] !== undefined && first[field] === second[field];

/** Whether one prompt could fit both items, or their options would look alike. */
export const areInterchangeable = (first, second) =>
  haveSameValue(first, second, 'synonymGroup') ||
  haveSameValue(first, second, 'imageKey') ||
  normalizeText(first.english) === normalizeText(second.english) ||
  normalizeText(first.hindi) === normalizeText(second.hindi);

/** Returns `item` and three distractors that pass `isUsable`, in random order. */
export const createOptions = ({item, isUsable, random}) => {
  const options = [item];

  const addDistractors = candidates => {
    for (const candidate of shuffleArray(candidates, random)) {
      if (options.length === OPTION_COUNT) {
        return;
      }
      if (
        isUsable(candidate) &&
        !options.some(option => areInterchangeable(option, candidate))
      ) {
        options.push(candidate);
      }
    }
  };

  addDistractors(getCategoryItems(item.categoryId));
  if (options.length < OPTION_COUNT) {
    addDistractors(allItems.filter(candidate => candidate.kind === item.kind));
  }
  return shuffleArray(options, random);
};
