import {splitWords} from '../../../src/domain/words';
import {listUtterances} from '../utterances';
import {checkValue} from './checkValue';

/** Reduces `text` to its separators: "hāṅ, ṭhīk hai." becomes "_, _ _.". */
const getPunctuationPattern = text => text.replace(/[^ ,.।?!-]+/g, '_');

const checkUtterance = ({audioKey, hindi, roman, gloss}) => {
  const wordCount = splitWords(hindi).length;
  const countErrors = [
    ...checkValue(
      `${audioKey}.roman word count`,
      splitWords(roman).length,
      wordCount,
    ),
    ...(gloss
      ? checkValue(`${audioKey}.gloss word count`, gloss.length, wordCount)
      : []),
  ];
  if (countErrors.length > 0) {
    return countErrors;
  }
  return checkValue(
    `${audioKey}.roman punctuation`,
    getPunctuationPattern(roman),
    getPunctuationPattern(hindi).replaceAll('।', '.'),
  );
};

/** Checks that `hindi`, `roman` and `gloss` line up word by word. */
export const checkAlignment = catalog =>
  listUtterances(catalog).flatMap(checkUtterance);
