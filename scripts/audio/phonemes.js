import {isYesNoQuestion} from './intonation';
import {isUnstressedWord} from './stress';
import {convertWordToPhonemes} from './wordPhonemes';

/** Splits `hindi` and `roman` at `separator` and pairs the parts. */
const alignParts = ({hindi, roman}, separator) => {
  const hindiParts = hindi.split(separator);
  const romanParts = roman.split(separator);
  if (hindiParts.length !== romanParts.length) {
    throw new Error(`"${roman}" and "${hindi}" have different word counts`);
  }
  return romanParts.map((part, index) => ({
    hindi: hindiParts[index],
    roman: part,
  }));
};

const parseWords = utterance =>
  alignParts(utterance, ' ').map((part, index) => {
    const [, roman, punctuation] = part.roman.match(/^(.*?)([,.?!]?)$/s);
    const gloss = utterance.gloss?.[index];
    return {hindi: part.hindi, roman, punctuation, gloss};
  });

/** Splits `words` after each one whose punctuation matches `boundaryPattern`. */
const splitAtPunctuation = (words, boundaryPattern) => {
  const groups = [[]];
  for (const word of words) {
    groups.at(-1).push(word);
    if (boundaryPattern.test(word.punctuation)) {
      groups.push([]);
    }
  }
  return groups.filter(group => group.length > 0);
};

const convertClause = words => {
  const parts = words.flatMap(word => alignParts(word, '-'));
  // A clause needs a stressed syllable, even when it is only "hai".
  const hasContentWord = parts.some(({roman}) => !isUnstressedWord(roman));
  const phonemes = parts.map(part =>
    convertWordToPhonemes({
      ...part,
      isStressed: !hasContentWord || !isUnstressedWord(part.roman),
    }),
  );
  return `[[${phonemes.join(' ')}]]${words.at(-1).punctuation || '.'}`;
};

const convertSentence = words => {
  const phonemes = splitAtPunctuation(words, /,/).map(convertClause).join(' ');
  // espeak-ng raises the pitch at every "?", and Hindi only in yes/no questions.
  return isYesNoQuestion(words) ? phonemes : phonemes.replace(/\?$/, '.');
};

/** Converts `{hindi, roman, gloss}` to espeak-ng input. Throws on text outside the romanization scheme. */
export const convertToPhonemes = utterance =>
  splitAtPunctuation(parseWords(utterance), /[.?!]/)
    .map(convertSentence)
    .join(' ');
