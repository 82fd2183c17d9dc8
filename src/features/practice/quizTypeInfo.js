import {QuizType} from '../../domain/quizTypes';

/** `itemNoun` names what Favorites needs more of before the type can start. */
export const QUIZ_TYPE_INFO = {
  [QuizType.LISTEN_PICK_MEANING]: {
    title: 'Listen & pick meaning',
    description: 'Hear the Hindi, pick the English',
    instruction: 'What does this mean?',
    itemNoun: 'item',
    illustration: 'headphones',
    tint: 'blueTint',
  },
  [QuizType.MEANING_TO_HINDI]: {
    title: 'Meaning to Hindi',
    description: 'Read the English, pick the Hindi',
    instruction: 'How do you say this?',
    itemNoun: 'item',
    illustration: 'speech_balloon',
    tint: 'greenTint',
  },
  [QuizType.PICTURE_MATCH]: {
    title: 'Picture match',
    description: 'Pick the picture for a word',
    instruction: 'Pick the picture',
    itemNoun: 'word',
    illustration: 'framed_picture',
    tint: 'yellowTint',
  },
  [QuizType.WORD_BUILDER]: {
    title: 'Word builder',
    description: 'Spell the word with letter tiles',
    instruction: 'Build the word',
    itemNoun: 'word',
    illustration: 'puzzle_piece',
    tint: 'redTint',
  },
  [QuizType.PHRASE_BUILDER]: {
    title: 'Phrase builder',
    description: 'Put the words you hear in order',
    instruction: 'Build what you hear',
    itemNoun: 'longer phrase',
    illustration: 'bricks',
    tint: 'yellowTint',
  },
};
