import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Chevron from '../../components/Chevron';
import IllustrationTile from '../../components/IllustrationTile';
import LockBadge from '../../components/LockBadge';
import Row from '../../components/Row';
import {FAVORITES_ID} from '../../domain/itemSets';
import {findBestAttempt} from '../../domain/quiz';
import {useAppStore} from '../../hooks/appContext';
import {useOpenRoute} from '../../hooks/useAccess';
import {QUIZ_TYPE_INFO} from './quizTypeInfo';
import {useQuizAvailability} from './useQuizAvailability';

/** `quiz` is `{categoryId, quizType}`. */
const QuizTypeCard = ({quiz}) => {
  const navigation = useNavigation();
  const openRoute = useOpenRoute();
  const {title, description, illustration, tint} =
    QUIZ_TYPE_INFO[quiz.quizType];
  const {isLocked, disabledReason} = useQuizAvailability(quiz);
  const bestAttempt = findBestAttempt(
    useAppStore(state => state.quizAttempts),
    quiz,
  );
  const isDisabled = disabledReason !== null;
  const subtitle =
    disabledReason ??
    (bestAttempt
      ? `Best score ${bestAttempt.correct} / ${bestAttempt.total}`
      : description);

  // Favorites may lack eligible items after a purchase, so its Paywall returns to the chooser.
  const handlePress = () =>
    isLocked && quiz.categoryId === FAVORITES_ID
      ? navigation.navigate('Paywall')
      : openRoute('Quiz', quiz);

  return (
    <Card
      aria-label={`${title}, ${isLocked ? 'locked' : subtitle}`}
      color={isDisabled ? 'surfaceVariant' : 'surface'}
      disabled={isDisabled}
      onPress={handlePress}>
      <Row gap={14}>
        <View style={isDisabled && styles.disabled}>
          <IllustrationTile name={illustration} tint={tint} />
        </View>
        <View style={styles.text}>
          <AppText
            variant="bodyBold"
            color={isDisabled ? 'textSecondary' : 'text'}>
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        </View>
        {isLocked && <LockBadge />}
        {!isLocked && !isDisabled && <Chevron />}
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  text: {flex: 1},
  disabled: {opacity: 0.5},
});

export default QuizTypeCard;
