// The spelling normalizer of search and the list filter. A query and the
// catalog go through the same rules, so equivalent spellings share a key.

// Bounds the work for pasted text.
const MAX_QUERY_LENGTH = 100;

// Apostrophes, the nukta, the soft hyphen and the zero-width (non-)joiner.
const IGNORED_CHARACTERS = /['‘’ʼ`]|[\u093c\u00ad\u200c\u200d]/g;
// White space, ASCII and general punctuation, dandas and emoji.
const SEPARATORS = /[\s!-/:-@[-`{-~\u2000-\u27bf।॥\ud800-\udfff]+|\ufe0f/;
// Devanagari vowel signs are combining marks too, but they distinguish words.
const LATIN_DIACRITICS = /[\u0300-\u036f]/g;

// Each rule is a [pattern, replacement] pair. Rules apply in order to NFD text.
const ROMAN_RULES = [
  // A long vowel is typed doubled, with ee for ī and oo for ū: kaam, theek.
  [/([aiu])\u0304/g, '$1$1'],
  [LATIN_DIACRITICS, ''],
  [/ee/g, 'ii'],
  [/oo/g, 'uu'],
  // Two spellings of one consonant: accha, camra, waqt, rixa, phir, zara.
  [/(?:c+h)+/g, 'ch'],
  [/c(?!h)|q/g, 'k'],
  [/x/g, 'ks'],
  [/w/g, 'v'],
  [/ph/g, 'f'],
  [/z/g, 'j'],
  // Two spellings of one vowel: mein, mousam.
  [/ei/g, 'e'],
  [/ou/g, 'au'],
  // The glide next to i or e is optional: chahiye, gayi, shukriya.
  [/([aeiou])y(?=[ei])|(i)y/g, '$1$2'],
  // A doubled consonant or final vowel is typed once or twice: pakkaa, paka.
  [/([b-df-hj-np-tv-z])\1+|([aiu])\2+$/g, '$1$2'],
];

const LOOSE_ROMAN_RULES = [
  // Vowel length is often left out: kaam, kam.
  [/([aiu])\1+/g, '$1'],
  // The h after a consonant is left out or added: tik, thik; namasthe.
  [/([^aeiou])h/g, '$1'],
  // The vowel next to h is written a and spoken e: bahan, behen; kahna, kehna.
  [/[ae]h[ae]?(?=[^aeiou])/g, 'ah'],
  // यह and वह are typed as written but romanized as spoken.
  [/^yah$/, 'ye'],
  [/^vah$/, 'vo'],
  // A final h after e or o is silent: yeh, woh.
  [/([eo])h$/, '$1'],
  // ai and au are single vowels, close to e and o: kaise, kese; aur, or.
  [/ai|[ae]y$/g, 'e'],
  [/au/g, 'o'],
  // A nasal before b or p is typed m or n: lamba, lanba.
  [/m(?=[bp])/g, 'n'],
];

const DEVANAGARI_RULES = [
  // A half nasal before a stop equals an anusvara: हिन्दी, हिंदी.
  [/[ङञणनम]्(?=[क-घच-झट-ढत-धप-भ])/g, 'ं'],
  // The final anusvara is often left out: नही, नहीं.
  [/ं$/, ''],
  // The glide before a final ए or ई is optional: चाहिये, चाहिए; गयी, गई.
  [/(.)ये/g, '$1ए'],
  [/(.)यी/g, '$1ई'],
  // यह and वह are also written as spoken.
  [/^यह$/, 'ये'],
  [/^वह$/, 'वो'],
  // Vowel signs that are commonly confused: दिवाली, दीवाली; शुरु, शुरू; डाक्टर.
  [/ी/g, 'ि'],
  [/ू/g, 'ु'],
  [/ॉ/g, 'ा'],
];

const ENGLISH_RULES = [
  // A plural or possessive ends in s: tickets, father's, but not glass or bus.
  [/(..[^su])s$/, '$1'],
  // What remains of -ies and -es: cities, city; boxes, box; mangoes, mango.
  [/(..)ie$/, '$1y'],
  [/(ss|.us|x|ch|sh|..o)e$/, '$1'],
  // British spelling: colour, favourite.
  [/(...)our/, '$1or'],
];

const CONTRACTED_ENDINGS = new Map([
  ['am', 'm'],
  ['are', 're'],
  ['have', 've'],
  ['is', 's'],
  ['not', 'nt'],
  ['us', 's'],
  ['will', 'll'],
  ['would', 'd'],
]);

const IRREGULAR_CONTRACTION_RULES = [
  [/^cannt$/, 'cant'],
  [/^willnt$/, 'wont'],
];

const applyRules = (word, rules) =>
  rules.reduce((key, rule) => key.replace(rule[0], rule[1]), word);

/**
 * Splits `text` into lower-case NFD words, with the chandrabindu written as an
 * anusvara. The functions below take these words.
 */
export const tokenizeText = text =>
  text
    .normalize('NFD')
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, '')
    .replace(/\u0901/g, '\u0902')
    .split(SEPARATORS)
    .filter(Boolean);

export const removeDiacritics = word => word.replace(LATIN_DIACRITICS, '');

/** Tokenizes the start of `query`, omitting words of diacritics alone. */
export const tokenizeQuery = query =>
  tokenizeText(query.trim().slice(0, MAX_QUERY_LENGTH)).filter(
    word => removeDiacritics(word) !== '',
  );

/** Returns a key that keeps vowel length and aspiration: theek equals ṭhīk. */
export const getRomanKey = word => applyRules(word, ROMAN_RULES);

/** Removes the contrasts that typists omit from `romanKey`: tik equals ṭhīk. */
export const loosenRomanKey = romanKey =>
  applyRules(romanKey, LOOSE_ROMAN_RULES);

export const getDevanagariKey = word => applyRules(word, DEVANAGARI_RULES);

export const getEnglishKey = word =>
  applyRules(removeDiacritics(word), ENGLISH_RULES);

/**
 * Returns the catalog's `romanWord` with the other common reading of two
 * letters: ṅ is left out (nahi) and ṛ is typed d (ladka).
 */
export const getAlternateSpelling = romanWord =>
  romanWord.replace(/n\u0307/g, '').replace(/r\u0323/g, 'd');

export const removeVowels = word => word.replace(/[aeiouy\u093e-\u094d]/g, '');

/** Writes two words as one: aap ka gives aapka, and do not gives dont. */
export const joinWords = (firstWord, secondWord) =>
  applyRules(
    firstWord + (CONTRACTED_ENDINGS.get(secondWord) ?? secondWord),
    IRREGULAR_CONTRACTION_RULES,
  );
