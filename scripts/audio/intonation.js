const QUESTION_WORD_PATTERN =
  /^(kyā|kahāṅ|kidhar|kab|kyoṅ|kaun(s[āīe])?|kais[āīe]|kitn[āīe]|kis(e|ne|se|k[āīeo]|meṅ|lie)?|kin(se|k[āīeo])?)$/;

const QUESTION_TAGS = new Set(['nā', 'na']);

// After an initial kyā, these words make it "what", as in "kyā huā?".
const WHAT_COLLOCATES = new Set(['huā', 'hai', 'hāl', 'bāt', 'chal', 'kar']);

/** Tells the kyā that marks a yes/no question from the one that means "what". */
const isYesNoMarker = (word, index, words) => {
  if (word.roman !== 'kyā') {
    return false;
  }
  if (word.gloss) {
    return !/what/i.test(word.gloss);
  }
  // Examples have no gloss, so position decides: the marker opens or closes its clause.
  const isClauseStart = index === 0 || Boolean(words[index - 1].punctuation);
  const nextWord = words[index + 1];
  return isClauseStart
    ? Boolean(nextWord) && !WHAT_COLLOCATES.has(nextWord.roman)
    : !nextWord;
};

const isQuestionWord = ({roman}) =>
  roman.split('-').some(part => QUESTION_WORD_PATTERN.test(part));

/** Decides whether a question, given as `{roman, gloss, punctuation}` words, ends on a rising pitch. */
export const isYesNoQuestion = words => {
  const hasQuestionTag = QUESTION_TAGS.has(words.at(-1).roman);
  return (
    hasQuestionTag || words.some(isYesNoMarker) || !words.some(isQuestionWord)
  );
};
