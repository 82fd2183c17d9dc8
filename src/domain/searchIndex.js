import SearchableMap from 'minisearch/SearchableMap';
import {
  getAlternateSpelling,
  getDevanagariKey,
  getEnglishKey,
  getRomanKey,
  loosenRomanKey,
  removeDiacritics,
  tokenizeText,
} from './spelling';

/** Returns the searchable strings of `item` by field, feminine forms included. */
export const getSearchFields = item => {
  const forms = [
    item,
    item.femaleSpeakerVariant,
    item.femaleListenerVariant,
  ].filter(Boolean);
  return {
    hindi: forms.map(form => form.hindi),
    roman: forms.map(form => form.roman),
    english: [item.english],
    keywords: item.searchKeywords ?? [],
  };
};

const addTexts = (vocabulary, strings, itemIndex, extraWordCount = 0) => {
  for (const string of strings) {
    const words = tokenizeText(string);
    const text = {itemIndex, words, wordCount: words.length + extraWordCount};
    for (const word of words) {
      if (!vocabulary.has(word)) {
        vocabulary.set(word, {word, texts: []});
      }
      vocabulary.get(word).texts.push(text);
    }
  }
};

const collectVocabularies = items => {
  const hindi = new Map();
  const roman = new Map();
  const english = new Map();
  items.forEach((item, itemIndex) => {
    const fields = getSearchFields(item);
    addTexts(hindi, fields.hindi, itemIndex);
    addTexts(roman, fields.roman, itemIndex);
    addTexts(english, fields.english, itemIndex);
    // A keyword is not shown, so it ranks as if appended to the English text.
    addTexts(
      english,
      fields.keywords,
      itemIndex,
      item.english.split(' ').length,
    );
  });
  return {hindi, roman, english};
};

const addTerm = (tree, key, term) => tree.fetch(key, () => []).push(term);

const addRomanTerm = (trees, spelling, term) => {
  const romanKey = getRomanKey(spelling);
  addTerm(trees.literal, removeDiacritics(spelling), term);
  addTerm(trees.roman, romanKey, term);
  addTerm(trees.looseRoman, loosenRomanKey(romanKey), term);
};

/**
 * Builds one radix tree per type of spelling key. A tree maps a key to terms,
 * and a term is a distinct `word` with the `texts` that contain it, so the
 * spelling rules run once per distinct word.
 */
export const createSearchIndex = items => {
  const vocabularies = collectVocabularies(items);
  const trees = {
    literal: new SearchableMap(),
    devanagari: new SearchableMap(),
    english: new SearchableMap(),
    roman: new SearchableMap(),
    looseRoman: new SearchableMap(),
  };
  vocabularies.hindi.forEach((term, word) => {
    addTerm(trees.literal, word, term);
    addTerm(trees.devanagari, getDevanagariKey(word), term);
  });
  vocabularies.english.forEach((term, word) => {
    addTerm(trees.literal, removeDiacritics(word), term);
    addTerm(trees.english, getEnglishKey(word), term);
  });
  vocabularies.roman.forEach((term, word) => {
    addRomanTerm(trees, word, term);
    const alternateSpelling = getAlternateSpelling(word);
    if (alternateSpelling !== word) {
      addRomanTerm(trees, alternateSpelling, term);
    }
  });
  return {items, trees};
};

/** Returns the key of `queryWord` for each tree, since its language is unknown. */
export const getQueryKeys = queryWord => {
  const romanKey = getRomanKey(queryWord);
  return {
    literal: removeDiacritics(queryWord),
    devanagari: getDevanagariKey(queryWord),
    english: getEnglishKey(queryWord),
    roman: romanKey,
    looseRoman: loosenRomanKey(romanKey),
  };
};
