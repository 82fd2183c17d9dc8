import {useNavigation} from '@react-navigation/native';
import MessageScreen from '../../components/MessageScreen';
import ScreenHeader from '../../components/ScreenHeader';
import {formatCount, formatDate} from '../../domain/format';
import {getNextDueTime} from '../../domain/review';
import {useAppStore} from '../../hooks/appContext';
import {useFirstCategoryAction} from '../../hooks/useFirstCategoryAction';
import {selectIsPremium} from '../../store/entitlementSlice';

/** What Review shows between sessions. */
const ReviewStatus = ({
  session: {reviewedCount, correctCount},
  readyCount,
  onStart,
}) => {
  const navigation = useNavigation();
  const firstCategoryAction = useFirstCategoryAction();
  const reviewCards = useAppStore(state => state.reviewCards);
  const isPremium = useAppStore(selectIsPremium);
  const nextDueTime = getNextDueTime({reviewCards, isPremium});
  const resultTitle =
    reviewedCount > 0 ? `You knew ${correctCount} of ${reviewedCount}` : null;

  const getContent = () => {
    if (readyCount > 0) {
      return {
        illustration: 'flexed_biceps',
        title: resultTitle ?? 'Ready to review',
        message: 'Keep going, or come back whenever you like.',
        action: {
          label: `Review ${formatCount(readyCount, 'card')}`,
          onPress: onStart,
        },
      };
    }
    if (nextDueTime !== null) {
      return {
        illustration: 'deciduous_tree',
        title: resultTitle ?? 'All caught up',
        message: `That’s all for today. Your next review is on ${formatDate(nextDueTime)}.`,
        action: {label: 'Done', onPress: () => navigation.goBack()},
      };
    }
    return {
      illustration: 'seedling',
      title: 'Nothing to review yet',
      message:
        'Record a phrase or take a quiz, and it comes back here before you forget it.',
      action: firstCategoryAction,
    };
  };

  return (
    <MessageScreen
      header={<ScreenHeader isModal title="Review" />}
      tint="greenTint"
      {...getContent()}
    />
  );
};

export default ReviewStatus;
