import {createPhrase} from '../../__tests__/fixtures';
import {checkQuizEligibility} from '../quizzes';

const checkPhrases = hindiTexts => {
  const items = hindiTexts.map(hindi => createPhrase({hindi}));
  return checkQuizEligibility({
    categories: [{id: 'phrase_greetings', kind: 'phrase', items}],
  });
};

test('accepts a category with 4 eligible items for each quiz type', () => {
  expect(checkPhrases(['जी हाँ', 'जी नहीं', 'ठीक है।', 'और आप?'])).toEqual([]);
});

test('reports the quiz type that has only 3 eligible items', () => {
  expect(checkPhrases(['जी हाँ', 'जी नहीं', 'ठीक है।', 'नमस्ते'])).toEqual([
    'phrase_greetings items eligible for phraseBuilder: expected at least 4, found 3',
  ]);
});
