// Longer spellings come first, so that "chh" is not read as "ch" and "h".
const VOWEL = 'ai|au|[aāiīuūeoô]';
const CONSONANT = 'chh|ch|sh|[kgjṭḍtdpbṛ]h?|[nṇmyrlvshzf]';
const SEGMENT_PATTERN = new RegExp(
  `(?<vowel>${VOWEL})(?<nasalMark>ṅ)?|(?<consonant>${CONSONANT})|(?<invalid>.)`,
  'gsu',
);

/**
 * Parses one romanized word into `{letters, isVowel, isNasalized}` segments.
 * Throws on any character outside the romanization scheme.
 */
export const parseRomanWord = romanWord =>
  [...romanWord.matchAll(SEGMENT_PATTERN)].map(({groups}) => {
    if (groups.invalid) {
      throw new Error(
        `"${groups.invalid}" in "${romanWord}" is outside the romanization scheme`,
      );
    }
    return {
      letters: groups.vowel ?? groups.consonant,
      isVowel: Boolean(groups.vowel),
      isNasalized: Boolean(groups.nasalMark),
    };
  });
