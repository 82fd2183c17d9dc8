import {useMemo} from 'react';
import {getMediaErrorMessage} from '../../components/MediaNotice';
import {formatCount} from '../../domain/format';
import {
  getRequiredMedium,
  isItemEligible,
  MIN_QUIZ_ITEM_COUNT,
} from '../../domain/quizTypes';
import {useAppStore} from '../../hooks/appContext';
import {useAccessibleItems, useIsLocked} from '../../hooks/useAccess';
import {useItemSet} from '../../hooks/useItemSet';
import {isErrorStatus} from '../../store/mediaSlice';
import {selectQuizMediaStatus} from './quizSelectors';
import {QUIZ_TYPE_INFO} from './quizTypeInfo';

const getMediaReason = (status, quizType) => {
  if (isErrorStatus(status)) {
    return getMediaErrorMessage(status, getRequiredMedium(quizType));
  }
  return status === 'downloading' ? 'Downloading…' : null;
};

/** `disabledReason` says why an unlocked quiz cannot start, and is null when it can. */
export const useQuizAvailability = ({categoryId, quizType}) => {
  const isLocked = useIsLocked({categoryId, quizType});
  const accessibleItems = useAccessibleItems(useItemSet(categoryId));
  const items = useMemo(
    () => accessibleItems.filter(item => isItemEligible(item, quizType)),
    [accessibleItems, quizType],
  );
  const mediaStatus = useAppStore(state =>
    selectQuizMediaStatus(state, items, quizType),
  );
  const missingCount = MIN_QUIZ_ITEM_COUNT - items.length;
  const reason =
    missingCount > 0
      ? `Save ${formatCount(missingCount, `more ${QUIZ_TYPE_INFO[quizType].itemNoun}`)}`
      : getMediaReason(mediaStatus, quizType);

  return {isLocked, disabledReason: isLocked ? null : reason};
};
