import {splitGraphemes} from 'unicode-segmenter/grapheme';

const SEPARATOR_PATTERN = /^[\s।,?!-]$/;

/**
 * Splits a Devanagari `word` into letter clusters, with conjuncts and vowel
 * signs attached. Spaces and punctuation are omitted.
 */
export const splitAksharas = word =>
  [...splitGraphemes(word.normalize('NFC'))].filter(
    cluster => !SEPARATOR_PATTERN.test(cluster),
  );
