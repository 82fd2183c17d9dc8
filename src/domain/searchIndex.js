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

const addTerm = (tree, key, term) => tree.fetch(key, () => []).push(term);

const addRomanTerm = (trees, spelling, term) => {
  const romanKey = getRomanKey(spelling);
  addTerm(trees.literal, removeDiacritics(spelling), term);
  addTerm(trees.roman, romanKey, term);
  addTerm(trees.looseRoman, loosenRomanKey(romanKey), term);
};

const TERM_INDEXERS = {
  hindi: (trees, term) => {
    addTerm(trees.literal, term.word, term);
    addTerm(trees.devanagari, getDevanagariKey(term.word), term);
  },
  english: (trees, term) => {
    addTerm(trees.literal, removeDiacritics(term.word), term);
    addTerm(trees.english, getEnglishKey(term.word), term);
  },
  roman: (trees, term) => {
    addRomanTerm(trees, term.word, term);
    const alternateSpelling = getAlternateSpelling(term.word);
    if (alternateSpelling !== term.word) {
      addRomanTerm(trees, alternateSpelling, term);
    }
  },
};

const getOrCreateTerm = ({trees, vocabularies}, language, word) => {
  let term = vocabularies[language].get(word);
  if (!term) {
    term = {word, texts: []};
    vocabularies[language].set(word, term);
    TERM_INDEXERS[language](trees, term);
  }
  return term;
};

/** Appends `item` to `searchIndex`. */
export const indexItem = (searchIndex, item) => {
  const itemIndex = searchIndex.items.length;
  searchIndex.items.push(item);

  const addTexts = (language, strings, extraWordCount = 0) => {
    for (const string of strings) {
      const words = tokenizeText(string);
      const text = {itemIndex, words, wordCount: words.length + extraWordCount};
      for (const word of words) {
        getOrCreateTerm(searchIndex, language, word).texts.push(text);
      }
    }
  };

  const fields = getSearchFields(item);
  addTexts('hindi', fields.hindi);
  addTexts('roman', fields.roman);
  addTexts('english', fields.english);
  // A keyword is not shown, so it ranks as if appended to the English text.
  addTexts('english', fields.keywords, item.english.split(' ').length);
};

/**
 * Builds one radix tree per type of spelling key. A tree maps a key to terms,
 * and a term is a distinct `word` with the `texts` that contain it, so the
 * spelling rules run once per distinct word.
 */
export const createSearchIndex = items => {
  const searchIndex = {
    items: [],
    vocabularies: {hindi: new Map(), roman: new Map(), english: new Map()},
    trees: {
      literal: new SearchableMap(),
      devanagari: new SearchableMap(),
      english: new SearchableMap(),
      roman: new SearchableMap(),
      looseRoman: new SearchableMap(),
    },
  };
  items.forEach(item => indexItem(searchIndex, item));
  return searchIndex;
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
