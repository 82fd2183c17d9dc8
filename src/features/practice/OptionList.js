import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import HindiText from '../../components/HindiText';
import Icon from '../../components/Icon';
import RomanText from '../../components/RomanText';
import WordPicture from '../../components/WordPicture';
import {QuizType} from '../../domain/quizTypes';
import {useLayout} from '../../hooks/useLayout';
import {useSpeakerForm} from '../../hooks/useSpeakerForm';
import {spacing} from '../../theme';
import AnswerButton from './AnswerButton';

const RESULT_ICONS = {
  correct: {name: 'checkmark-circle', color: 'success'},
  incorrect: {name: 'close-circle', color: 'danger'},
};

const OptionButton = ({label, result, iconStyle, children, ...buttonProps}) => (
  <AnswerButton
    aria-label={result === 'none' ? label : `${label}, ${result}`}
    result={result}
    testID="quiz-option"
    {...buttonProps}>
    {children}
    <View style={[styles.icon, iconStyle]}>
      {result !== 'none' && <Icon size={24} {...RESULT_ICONS[result]} />}
    </View>
  </AnswerButton>
);

const EnglishOption = ({item, ...buttonProps}) => (
  <OptionButton label={item.english} style={styles.textOption} {...buttonProps}>
    <AppText variant="bodyBold" style={styles.text}>
      {item.english}
    </AppText>
  </OptionButton>
);

const HindiOption = ({item, ...buttonProps}) => {
  const {isShort} = useLayout();
  const form = useSpeakerForm(item);

  return (
    <OptionButton
      accessibilityLanguage="hi"
      label={form.hindi}
      style={[styles.textOption, isShort && styles.denseOption]}
      iconStyle={isShort && styles.cornerIcon}
      {...buttonProps}>
      <View style={styles.text}>
        <HindiText size={isShort ? 16 : 20}>{form.hindi}</HindiText>
        <RomanText variant={isShort ? 'caption' : 'callout'}>
          {form.roman}
        </RomanText>
      </View>
    </OptionButton>
  );
};

const PictureOption = ({item, ...buttonProps}) => {
  const {isShort} = useLayout();

  return (
    <OptionButton
      label={item.english}
      style={styles.pictureOption}
      iconStyle={styles.cornerIcon}
      {...buttonProps}>
      <WordPicture imageKey={item.imageKey} size={isShort ? 112 : 136} />
    </OptionButton>
  );
};

const OPTION_COMPONENTS = {
  [QuizType.LISTEN_PICK_MEANING]: EnglishOption,
  [QuizType.MEANING_TO_HINDI]: HindiOption,
  [QuizType.PICTURE_MATCH]: PictureOption,
};

const getResult = (option, answer) => {
  if (option.id === answer?.item.id) {
    return 'correct';
  }
  return option.id === answer?.optionId ? 'incorrect' : 'none';
};

const OptionList = ({quizType, question, answer, onAnswer}) => {
  const Option = OPTION_COMPONENTS[quizType];

  return (
    <View style={styles.list}>
      {question.options.map(option => (
        <Option
          key={option.id}
          item={option}
          result={getResult(option, answer)}
          disabled={Boolean(answer)}
          onPress={() =>
            onAnswer({
              optionId: option.id,
              isCorrect: option.id === question.item.id,
            })
          }
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  list: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap},
  textOption: {
    width: '100%',
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingLeft: 16,
    paddingRight: 12,
    paddingVertical: 6,
  },
  denseOption: {paddingLeft: 10, paddingRight: 8, paddingVertical: 2},
  pictureOption: {
    flexGrow: 1,
    width: '40%',
    alignItems: 'center',
    paddingVertical: 8,
  },
  text: {flex: 1},
  // The space is reserved, so text does not reflow when the icon appears.
  icon: {width: 24},
  cornerIcon: {position: 'absolute', top: -9, right: -9},
});

export default OptionList;
