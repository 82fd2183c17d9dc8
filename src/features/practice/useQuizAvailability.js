import {useMemo} from 'react';
import {getMediaErrorMessage} from '../../components/mediaErrorMessage';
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
import {selectQuizMediaStatus} from './quizState';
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
  const itemSet = useItemSet(categoryId);
  const accessibleItems = useAccessibleItems(itemSet);
  const items = useMemo(
    () => accessibleItems.filter(item => isItemEligible(item, quizType)),
    [accessibleItems, quizType],
  );
  const mediaStatus = useAppStore(state =>
    selectQuizMediaStatus(state, items, quizType),
  );
  const missingCount = MIN_QUIZ_ITEM_COUNT - items.length;
  const missingItems = formatCount(
    missingCount,
    `more ${QUIZ_TYPE_INFO[quizType].itemNoun}`,
  );
  const hasLockedItems = accessibleItems.length < itemSet.length;
  const reason =
    missingCount > 0
      ? `Save ${missingItems}${hasLockedItems ? ', or unlock Premium' : ''}`
      : getMediaReason(mediaStatus, quizType);

  return {isLocked, disabledReason: isLocked ? null : reason};
};
