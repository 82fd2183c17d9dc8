import {getCategory, getItem} from '../catalog';
import {getQuizTier} from './quizTypes';

const DAY_MS = 24 * 60 * 60 * 1000;
const GRACE_PERIOD_MS = 7 * DAY_MS;
const GRACE_WARNING_AGE_MS = 5 * DAY_MS;
const MAX_CLOCK_SKEW_MS = DAY_MS;

// An invalid `lastCheckedAt` yields NaN, which fails every comparison below.
const getCheckAgeMs = (entitlement, now) =>
  now - Date.parse(entitlement.lastCheckedAt);

/**
 * Whether the cached `entitlement` is trusted at `now` (epoch milliseconds).
 * `expiresAt` is ignored, because a renewal cannot be observed offline.
 */
export const hasPremiumAccess = (entitlement, now) => {
  if (!entitlement?.isPremium) {
    return false;
  }
  const checkAgeMs = getCheckAgeMs(entitlement, now);
  return checkAgeMs >= -MAX_CLOCK_SKEW_MS && checkAgeMs <= GRACE_PERIOD_MS;
};

/**
 * Returns 'free', 'active', 'expiring' (the last two days of the grace period)
 * or 'unconfirmed' (purchased, but the last check is no longer trusted).
 */
export const getPremiumStatus = (entitlement, now) => {
  if (!hasPremiumAccess(entitlement, now)) {
    return entitlement.isPremium ? 'unconfirmed' : 'free';
  }
  return getCheckAgeMs(entitlement, now) >= GRACE_WARNING_AGE_MS
    ? 'expiring'
    : 'active';
};

export const getGracePeriodEnd = entitlement =>
  Date.parse(entitlement.lastCheckedAt) + GRACE_PERIOD_MS;

/** Converts a billing result, `{productId, expiresAt}` or null, to an Entitlement. */
export const createEntitlement = (subscription, now) => {
  const expiresAt = subscription?.expiresAt ?? null;
  return {
    isPremium:
      Boolean(subscription) &&
      (expiresAt === null || Date.parse(expiresAt) > now),
    source: 'store',
    productId: subscription?.productId ?? null,
    expiresAt,
    lastCheckedAt: new Date(now).toISOString(),
  };
};

/** Returns the category of an item or a route's params, or undefined if it names none. */
export const getTargetCategory = ({categoryId, itemId}) =>
  getCategory(getItem(itemId)?.categoryId ?? categoryId);

const requiresPremium = target =>
  getTargetCategory(target)?.tier === 'premium' ||
  (target.quizType !== undefined && getQuizTier(target.quizType) === 'premium');

/** The single access rule. `target` is an item or a route's params. */
export const canAccess = (target, isPremium) =>
  isPremium || !requiresPremium(target);

export const filterAccessibleItems = (items, isPremium) =>
  items.filter(item => canAccess(item, isPremium));
