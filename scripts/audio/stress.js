const MAX_SYLLABLE_WEIGHT = 3;

const POSTPOSITIONS = 'kā kī ke ko se meṅ par pe ne tak'.split(' ');
const COPULA_FORMS = 'hai haiṅ hūṅ ho thā thī the thīṅ'.split(' ');
const UNSTRESSED_WORDS = new Set([...POSTPOSITIONS, ...COPULA_FORMS]);

export const isUnstressedWord = romanWord => UNSTRESSED_WORDS.has(romanWord);

const listSyllables = segments => {
  const vowelIndexes = segments.flatMap((segment, index) =>
    segment.isVowel ? [index] : [],
  );
  return vowelIndexes.map((vowelIndex, syllableIndex) => {
    const isFinal = syllableIndex === vowelIndexes.length - 1;
    // The last consonant between two vowels is the onset of the next syllable.
    const codaEndIndex = isFinal
      ? segments.length
      : vowelIndexes[syllableIndex + 1] - 1;
    const codaLength = Math.max(0, codaEndIndex - vowelIndex - 1);
    const vowelWeight = segments[vowelIndex].isLong ? 2 : 1;
    const weight = Math.min(MAX_SYLLABLE_WEIGHT, vowelWeight + codaLength);
    return {vowelIndex, isFinal, weight};
  });
};

/** Returns the index in `segments` of the heaviest syllable's vowel; on a tie, the last non-final one. */
export const findStressedVowelIndex = segments => {
  const syllables = listSyllables(segments);
  const maxWeight = Math.max(...syllables.map(({weight}) => weight));
  const heaviest = syllables.filter(({weight}) => weight === maxWeight);
  const stressed = heaviest.findLast(({isFinal}) => !isFinal) ?? heaviest[0];
  return stressed?.vowelIndex;
};
