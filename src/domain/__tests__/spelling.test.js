import {
  getAlternateSpelling,
  getDevanagariKey,
  getEnglishKey,
  getRomanKey,
  joinWords,
  loosenRomanKey,
  removeDiacritics,
  tokenizeQuery,
  tokenizeText,
} from '../spelling';

const normalizeWord = text => tokenizeText(text)[0];
const getStrictKey = text => getRomanKey(normalizeWord(text));
const getLooseKey = text => loosenRomanKey(getStrictKey(text));

describe('tokenizeText', () => {
  test.each([
    ['splits at punctuation', 'Flip-flop (pair)?', ['flip', 'flop', 'pair']],
    ['drops the danda', 'ठीक है।', ['ठीक', 'है']],
    ['drops apostrophes', "don’t don't", ['dont', 'dont']],
    ['drops emoji', 'hello🙏 ❤️', ['hello']],
    ['drops joiners', 'क्\u200dया क्\u200cया', ['क्या', 'क्या']],
    ['drops the nukta in both encodings', '\u095b ज\u093c', ['ज', 'ज']],
    ['writes the chandrabindu as an anusvara', 'हूँ', ['हूं']],
  ])('%s', (_, text, expected) => {
    expect(tokenizeText(text)).toEqual(expected);
  });
});

test('tokenizeQuery omits a diacritic without a letter', () => {
  expect(tokenizeQuery('tea \u0304')).toEqual(['tea']);
});

test('removeDiacritics keeps Devanagari vowel signs', () => {
  expect(removeDiacritics('ka\u0304m काम')).toBe('kam काम');
});

describe('getRomanKey', () => {
  test.each([
    ['kaam', 'kām'],
    ['theek', 'ṭhīk'],
    ['doodh', 'dūdh'],
    ['accha', 'achā'],
    ['camra', 'kamrā'],
    ['waqt', 'vakt'],
    ['taixi', 'ṭaiksī'],
    ['fir', 'phir'],
    ['jara', 'zarā'],
    ['mein', 'meṅ'],
    ['mousam', 'mausam'],
    ['chaahiye', 'chāhie'],
    ['gayi', 'gaī'],
    ['paka', 'pakkā'],
  ])('equates %s and %s', (typed, roman) => {
    expect(getStrictKey(typed)).toBe(getStrictKey(roman));
  });

  test.each([
    ['kām', 'kam'],
    ['sāth', 'sāt'],
  ])('distinguishes %s from %s', (first, second) => {
    expect(getStrictKey(first)).not.toBe(getStrictKey(second));
  });
});

describe('loosenRomanKey', () => {
  test.each([
    ['tik', 'ṭhīk'],
    ['acha', 'achchhā'],
    ['bacha', 'bachchā'],
    ['namasthe', 'namaste'],
    ['namastay', 'namaste'],
    ['sukriya', 'shukriyā'],
    ['bahan', 'behen'],
    ['kahana', 'kehnā'],
    ['yah', 'ye'],
    ['vah', 'vo'],
    ['woh', 'vo'],
    ['kese', 'kaise'],
    ['kon', 'kaun'],
    ['lanba', 'lambā'],
  ])('equates %s and %s', (typed, roman) => {
    expect(getLooseKey(typed)).toBe(getLooseKey(roman));
  });
});

describe('getAlternateSpelling', () => {
  test.each([
    ['nahīṅ', 'nahī'],
    ['laṛkā', 'ladkā'],
  ])('writes %s as %s', (roman, expected) => {
    expect(getAlternateSpelling(normalizeWord(roman))).toBe(
      normalizeWord(expected),
    );
  });
});

describe('getDevanagariKey', () => {
  test.each([
    ['हिन्दी', 'हिंदी'],
    ['नही', 'नहीं'],
    ['चाहिये', 'चाहिए'],
    ['गयी', 'गई'],
    ['ये', 'यह'],
    ['वो', 'वह'],
    ['दीवाली', 'दिवाली'],
    ['शुरु', 'शुरू'],
    ['डाक्टर', 'डॉक्टर'],
  ])('equates %s and %s', (typed, hindi) => {
    expect(getDevanagariKey(typed)).toBe(getDevanagariKey(hindi));
  });

  test('distinguishes काम, कम and कमी', () => {
    expect(new Set(['काम', 'कम', 'कमी'].map(getDevanagariKey)).size).toBe(3);
  });
});

describe('getEnglishKey', () => {
  test.each([
    ['tickets', 'ticket'],
    ['cities', 'city'],
    ['movies', 'movie'],
    ['buses', 'bus'],
    ['houses', 'house'],
    ['glasses', 'glass'],
    ['mangoes', 'mango'],
    ['colours', 'color'],
  ])('equates %s and %s', (typed, english) => {
    expect(getEnglishKey(typed)).toBe(getEnglishKey(english));
  });

  test.each(['is', 'yes', 'four'])('leaves %s unchanged', word => {
    expect(getEnglishKey(word)).toBe(word);
  });
});

describe('joinWords', () => {
  test.each([
    ['aap', 'ka', 'aapka'],
    ['do', 'not', 'dont'],
    ['i', 'am', 'im'],
    ['can', 'not', 'cant'],
    ['will', 'not', 'wont'],
  ])('writes "%s %s" as %s', (firstWord, secondWord, expected) => {
    expect(joinWords(firstWord, secondWord)).toBe(expected);
  });
});
