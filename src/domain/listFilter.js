import {memoize} from 'es-toolkit';
import {getSearchFields} from './searchIndex';
import {
  getAlternateSpelling,
  getDevanagariKey,
  getRomanKey,
  loosenRomanKey,
  removeDiacritics,
  tokenizeQuery,
  tokenizeText,
} from './spelling';

// A shorter key occurs inside too many unrelated words: "the" gives "te".
const MIN_INFIX_KEY_LENGTH = 3;

const getLiteralText = words => removeDiacritics(words.join(' '));

const getKeyText = words =>
  words
    .map(word => getDevanagariKey(loosenRomanKey(getRomanKey(word))))
    .join(' ');

// One line per string, so that no match spans two fields.
const getFilterTexts = memoize(
  item => {
    const {hindi, roman, english, keywords} = getSearchFields(item);
    const hindiLines = [...hindi, ...roman].map(tokenizeText);
    const englishLines = [...english, ...keywords].map(tokenizeText);
    const alternateLines = roman.map(text =>
      tokenizeText(text).map(getAlternateSpelling),
    );
    return {
      literalText: [...hindiLines, ...englishLines]
        .map(getLiteralText)
        .join('\n'),
      keyText: [...hindiLines, ...alternateLines].map(getKeyText).join('\n'),
    };
  },
  {cache: new WeakMap()},
);

/**
 * Matches `text` from the start of a word, wherever its spaces are (thankyou,
 * aap ka). `wordBreak` is the pattern that may occur between two letters.
 * Tokenized text contains no RegExp syntax characters.
 */
const createWordStartPattern = (text, wordBreak) =>
  new RegExp(
    `(?:^|\\s)${[...text.replace(/ /g, '')].join(`(?:${wordBreak})?`)}`,
  );

/** Returns the `items` that contain `query`, in order, or `items` itself if it is blank. */
export const filterItems = (items, query) => {
  const words = tokenizeQuery(query);
  if (words.length === 0) {
    return items;
  }
  const literalQuery = getLiteralText(words);
  const keyQuery = getKeyText(words);
  const literalPattern = createWordStartPattern(literalQuery, ' ');
  // One query may both keep and omit final nasals: main nahi jaunga.
  const keyPattern = createWordStartPattern(keyQuery, 'n? ');
  const allowsInfixKey = keyQuery.length >= MIN_INFIX_KEY_LENGTH;
  return items.filter(item => {
    const {literalText, keyText} = getFilterTexts(item);
    return (
      literalText.includes(literalQuery) ||
      literalPattern.test(literalText) ||
      (allowsInfixKey && keyText.includes(keyQuery)) ||
      keyPattern.test(keyText)
    );
  });
};
