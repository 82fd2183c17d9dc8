import {parseRomanWord} from '../catalog/romanization';
import phonemeOverrides from './phonemeOverrides.json';
import {findStressedVowelIndex} from './stress';

// A vertical bar separates espeak-ng symbols, and a lone ":" lengthens the previous one.
const VOWELS = {
  a: {oral: '@', stressed: 'V', nasal: 'V~'},
  ā: {oral: 'a:', nasal: 'a~|:', isLong: true},
  i: {oral: 'I', nasal: 'I~'},
  ī: {oral: 'i:', nasal: 'i~|:', isLong: true},
  u: {oral: 'U', nasal: 'U~'},
  ū: {oral: 'u:', nasal: 'u~|:', isLong: true},
  e: {oral: 'e:', nasal: 'e~|:', isLong: true},
  ai: {oral: 'E:', nasal: 'E~|:', isLong: true},
  o: {oral: 'o:', nasal: 'o~|:', isLong: true},
  au: {oral: 'O:', nasal: 'O~|:', isLong: true},
  ô: {oral: 'O', nasal: 'O~', isLong: true},
};
// The inherent vowel beside h, romanized as e in kehnā and behen.
const FRONTED_SCHWA = {oral: 'E', nasal: 'E~'};

// Any other consonant is its own symbol. The built-in aspiration of th, bh, ḍh
// and ṛh is too weak to hear, so a separate H follows them.
const CONSONANTS = {
  kh: 'k#',
  gh: 'g#',
  ch: 'c',
  chh: 'c#',
  j: 'J',
  jh: 'J#',
  ṭ: 't.',
  ṭh: 't.#',
  ḍ: 'd.',
  ḍh: 'd.#|H',
  ṇ: 'n.',
  ṛ: 'r.',
  ṛh: 'r.|H',
  th: 't|H',
  dh: 'd#',
  ph: 'p#',
  bh: 'b|H',
  y: 'j',
  sh: 'S',
  h: 'H',
};
const PLAIN_STOPS = new Set([
  'k',
  'g',
  'ch',
  'j',
  'ṭ',
  'ḍ',
  't',
  'd',
  'p',
  'b',
]);
const VELAR_STOPS = new Set(['k', 'kh', 'g', 'gh']);

/** Finds each e beside h that `hindiWord` does not spell with े or ए. */
const findFrontedSchwas = (segments, hindiWord) => {
  const romanCount = segments.filter(({letters}) => letters === 'e').length;
  const spelledCount = hindiWord.match(/े|ए/g)?.length ?? 0;
  return segments
    .filter(
      ({letters}, index) =>
        letters === 'e' &&
        (segments[index - 1]?.letters === 'h' ||
          segments[index + 1]?.letters === 'h'),
    )
    .slice(0, Math.max(0, romanCount - spelledCount));
};

const parseSegments = (romanWord, hindiWord) => {
  const segments = parseRomanWord(romanWord);
  const frontedSchwas = findFrontedSchwas(segments, hindiWord);
  return segments.map(segment => ({
    ...segment,
    ...(frontedSchwas.includes(segment)
      ? FRONTED_SCHWA
      : VOWELS[segment.letters]),
  }));
};

const convertVowel = (
  {oral, stressed = oral, nasal, isNasalized},
  isStressed,
) => {
  // "%" stops espeak-ng from reducing or stressing the vowel.
  return isStressed
    ? `'${isNasalized ? nasal : stressed}`
    : `%${isNasalized ? nasal : oral}`;
};

const isDoubledStop = (first, second) =>
  PLAIN_STOPS.has(first) && [first, `${first}h`].includes(second);

const convertConsonant = (segments, index, hindiWord) => {
  const {letters} = segments[index];
  const nextLetters = segments[index + 1]?.letters;
  // Two stop symbols give two bursts, so a doubled stop is one lengthened symbol.
  if (isDoubledStop(letters, nextLetters)) {
    return [];
  }
  // A full न keeps its sound before a velar stop, as in उनका.
  if (letters === 'n' && VELAR_STOPS.has(nextLetters)) {
    return /न[कखगघ]/.test(hindiWord) ? ['n'] : ['N'];
  }
  const [symbol, ...aspiration] = (CONSONANTS[letters] ?? letters).split('|');
  return isDoubledStop(segments[index - 1]?.letters, letters)
    ? [symbol, ':', ...aspiration]
    : [symbol, ...aspiration];
};

/** Converts one unhyphenated word to espeak-ng symbols. `hindi` resolves what `roman` leaves ambiguous. */
export const convertWordToPhonemes = ({hindi, roman, isStressed = true}) => {
  if (Object.hasOwn(phonemeOverrides, roman)) {
    return phonemeOverrides[roman];
  }
  const segments = parseSegments(roman, hindi);
  const stressedIndex = findStressedVowelIndex(segments);
  return segments
    .flatMap((segment, index) =>
      segment.isVowel
        ? convertVowel(segment, isStressed && index === stressedIndex)
        : convertConsonant(segments, index, hindi),
    )
    .join('|');
};
