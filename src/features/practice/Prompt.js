import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import HeroCard from '../../components/HeroCard';
import HindiText from '../../components/HindiText';
import PlayButton from '../../components/PlayButton';
import RomanText from '../../components/RomanText';
import WordPicture from '../../components/WordPicture';
import {QuizType} from '../../domain/quizTypes';
import {useLayout} from '../../hooks/useLayout';
import {radii, useDimensions} from '../../theme';
import AudioPrompt from './AudioPrompt';

// The header, four options, the feedback panel and the safe areas. The prompt takes the rest.
const RESERVED_HEIGHT = 712;
const MIN_PROMPT_HEIGHT = 96;

const ListeningPrompt = ({question, isShort, onAudioErrorChange}) => (
  <View style={[styles.centered, !isShort && styles.tallListeningPrompt]}>
    <AudioPrompt
      form={question.form}
      size={isShort ? 72 : 128}
      onErrorChange={onAudioErrorChange}
    />
  </View>
);

const MeaningPrompt = ({question, isShort}) => (
  <HeroCard style={[styles.centered, styles.meaningCard]}>
    <AppText
      isCentered
      variant={isShort ? 'bodyBold' : 'heading'}
      color="onAccent">
      {question.item.english}
    </AppText>
  </HeroCard>
);

const HindiWordPrompt = ({question: {form}, isShort}) => (
  <Card style={[styles.centered, styles.wordCard]}>
    <PlayButton form={form} label="Play the word" size={56} />
    <View style={styles.text}>
      <HindiText size={isShort ? 28 : 34}>{form.hindi}</HindiText>
      <RomanText variant="body">{form.roman}</RomanText>
    </View>
  </Card>
);

const PicturePrompt = ({question: {item}, isShort}) => (
  <Card style={[styles.pictureCard, isShort && styles.shortPictureCard]}>
    <WordPicture imageKey={item.imageKey} size={isShort ? 96 : 150} />
    <AppText
      isCentered
      variant={isShort ? 'bodyBold' : 'heading'}
      style={styles.text}>
      {item.english}
    </AppText>
  </Card>
);

const PhrasePrompt = ({question, isShort, onAudioErrorChange}) => (
  <View style={[styles.centered, isShort && styles.horizontal]}>
    <AudioPrompt
      form={question.form}
      size={isShort ? 52 : 88}
      onErrorChange={onAudioErrorChange}
    />
    <AppText
      isCentered={!isShort}
      variant={isShort ? 'caption' : 'body'}
      color="textSecondary"
      style={styles.text}>
      {question.item.english}
    </AppText>
  </View>
);

const PROMPTS = {
  [QuizType.LISTEN_PICK_MEANING]: ListeningPrompt,
  [QuizType.MEANING_TO_HINDI]: MeaningPrompt,
  [QuizType.PICTURE_MATCH]: HindiWordPrompt,
  [QuizType.WORD_BUILDER]: PicturePrompt,
  [QuizType.PHRASE_BUILDER]: PhrasePrompt,
};

const Prompt = ({quizType, ...promptProps}) => {
  const {isShort} = useLayout();
  const {height} = useDimensions();
  const minHeight = Math.max(MIN_PROMPT_HEIGHT, height - RESERVED_HEIGHT);
  const TypePrompt = PROMPTS[quizType];

  return (
    <View style={!isShort && [styles.tallPrompt, {minHeight}]}>
      <TypePrompt isShort={isShort} {...promptProps} />
    </View>
  );
};

const styles = StyleSheet.create({
  tallPrompt: {marginBottom: 6},
  tallListeningPrompt: {minHeight: 176},
  meaningCard: {minHeight: 72, paddingVertical: 8},
  wordCard: {
    flexDirection: 'row',
    gap: 18,
    paddingVertical: 8,
    borderRadius: radii.sheet,
  },
  centered: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
  },
  horizontal: {flexDirection: 'row', justifyContent: 'flex-start'},
  pictureCard: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: radii.sheet,
  },
  shortPictureCard: {
    flexDirection: 'row',
    gap: 12,
    paddingVertical: 8,
    borderRadius: radii.card,
  },
  text: {flexShrink: 1},
});

export default Prompt;
