import {useMemo} from 'react';
import {getReviewQueue} from '../domain/review';
import {selectIsPremium} from '../store/entitlementSlice';
import {useAppStore} from './appContext';

/** Returns the items that the next Review session would show. */
export const useReviewQueue = () => {
  const reviewCards = useAppStore(state => state.reviewCards);
  const isPremium = useAppStore(selectIsPremium);
  const now = useAppStore(state => state.now);
  return useMemo(
    () => getReviewQueue({reviewCards, isPremium, now}),
    [isPremium, now, reviewCards],
  );
};
