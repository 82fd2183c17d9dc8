const PUNCTUATION_PATTERN = /[,.।?!]/g;

/** Returns the space-separated words of `text`, without punctuation. A hyphenated compound is one word. */
export function splitWords(text) {
  return text.replace(PUNCTUATION_PATTERN, '').split(' ').filter(Boolean);
}
