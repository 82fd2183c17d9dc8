import {convertWordToPhonemes} from '../wordPhonemes';

test.each([
  ['stresses the heaviest syllable', 'किताब', 'kitāb', "k|%I|t|'a:|b"],
  [
    'stresses the last non-final syllable on a tie',
    'रोज़ाना',
    'rozānā',
    "r|%o:|z|'a:|n|%a:",
  ],
  [
    'uses V for a stressed a and @ elsewhere',
    'नमस्ते',
    'namaste',
    "n|%@|m|'V|s|t|%e:",
  ],
  ['adds a separate H to th', 'साथ', 'sāth', "s|'a:|t|H"],
  ['adds a separate H to ṛh', 'पढ़', 'paṛh', "p|'V|r.|H"],
  ['lengthens a doubled stop', 'पक्का', 'pakkā', "p|'V|k|:|%a:"],
  ['lengthens a doubled aspirated stop', 'अच्छा', 'achchhā', "'V|c#|:|%a:"],
  [
    'puts the length mark before a separate H',
    'पत्थर',
    'patthar',
    "p|'V|t|:|H|%@|r",
  ],
  ['repeats a doubled sonorant', 'दिल्ली', 'dillī', "d|'I|l|l|%i:"],
  ['nasalizes the vowel before ṅ', 'आँख', 'āṅkh', "'a~|:|k#"],
  ['uses N for an anusvara before a velar stop', 'रंग', 'rang', "r|'V|N|g"],
  ['keeps a full न before a velar stop', 'उनका', 'unkā', "'U|n|k|%a:"],
  [
    'uses E only for the e that has no vowel sign',
    'पहले',
    'pehle',
    "p|'E|H|l|%e:",
  ],
  ['uses E on both sides of h', 'बहन', 'behen', "b|%E|H|'E|n"],
  ['keeps a spelled e beside h long', 'चेहरा', 'chehrā', "c|'e:|H|r|%a:"],
  ['reads aī as two vowels', 'गई', 'gaī', "g|%@|'i:"],
  ['applies an override', 'भैया', 'bhaiyā', "b|H|'V|j|j|%a:"],
])('%s', (_, hindi, roman, expectedPhonemes) => {
  expect(convertWordToPhonemes({hindi, roman})).toBe(expectedPhonemes);
});

test('throws on a character outside the romanization scheme', () => {
  expect(() => convertWordToPhonemes({hindi: 'वाला', roman: 'wālā'})).toThrow(
    '"w" in "wālā"',
  );
});
