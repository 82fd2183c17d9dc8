import {splitWords} from './words';

// QuizAttempt records store these values.
export const QuizType = {
  LISTEN_PICK_MEANING: 'listenPickMeaning',
  MEANING_TO_HINDI: 'meaningToHindi',
  PICTURE_MATCH: 'pictureMatch',
  WORD_BUILDER: 'wordBuilder',
  PHRASE_BUILDER: 'phraseBuilder',
};

export const MIN_QUIZ_ITEM_COUNT = 4;

const QUIZ_RULES = {
  [QuizType.LISTEN_PICK_MEANING]: {
    tier: 'free',
    kinds: ['phrase', 'word'],
    medium: 'audio',
  },
  [QuizType.MEANING_TO_HINDI]: {
    tier: 'free',
    kinds: ['phrase', 'word'],
    medium: 'text',
  },
  [QuizType.PICTURE_MATCH]: {tier: 'premium', kinds: ['word'], medium: 'image'},
  [QuizType.WORD_BUILDER]: {tier: 'premium', kinds: ['word'], medium: 'text'},
  // Hindi word order is flexible, so only the clip defines the correct order.
  [QuizType.PHRASE_BUILDER]: {
    tier: 'premium',
    kinds: ['phrase'],
    medium: 'audio',
  },
};

export const getQuizTier = quizType => QUIZ_RULES[quizType].tier;

/** Returns what a question cannot be answered without: 'audio', 'image' or only 'text'. */
export const getRequiredMedium = quizType => QUIZ_RULES[quizType].medium;

export const getQuizTypesForKind = kind =>
  Object.values(QuizType).filter(quizType =>
    QUIZ_RULES[quizType].kinds.includes(kind),
  );

export const isItemEligible = (item, quizType) => {
  if (!QUIZ_RULES[quizType].kinds.includes(item.kind)) {
    return false;
  }
  if (quizType === QuizType.PHRASE_BUILDER) {
    return new Set(splitWords(item.hindi)).size >= 2;
  }
  // Several pictures of a topic fit a general term such as "Fruit".
  return quizType !== QuizType.PICTURE_MATCH || !item.isGeneralTerm;
};
