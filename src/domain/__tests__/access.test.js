import {allCategories, getItem} from '../../catalog';
import {
  canAccess,
  createEntitlement,
  getGracePeriodEnd,
  getPremiumStatus,
  hasPremiumAccess,
} from '../access';

const DAY_MS = 24 * 60 * 60 * 1000;
const NOW = Date.parse('2027-01-09T10:00:00Z');

const formatOffset = offsetMs => new Date(NOW + offsetMs).toISOString();

const subscription = {
  productId: 'premium_monthly',
  expiresAt: formatOffset(30 * DAY_MS),
};
const entitlement = createEntitlement(subscription, NOW);

describe('createEntitlement', () => {
  test('records an active subscription and the time of the check', () => {
    expect(entitlement).toEqual({
      ...subscription,
      isPremium: true,
      source: 'store',
      lastCheckedAt: formatOffset(0),
    });
  });

  test('a subscription without expiresAt is premium', () => {
    expect(createEntitlement({productId: 'premium'}, NOW).isPremium).toBe(true);
  });

  test.each([
    ['no subscription', null],
    ['an expired subscription', {...subscription, expiresAt: formatOffset(0)}],
    ['an invalid expiresAt', {...subscription, expiresAt: 'invalid'}],
  ])('%s is free', (_, result) => {
    expect(createEntitlement(result, NOW).isPremium).toBe(false);
  });
});

describe('hasPremiumAccess', () => {
  test.each([
    [true, 'exactly 7 days after the check', 7 * DAY_MS],
    [false, '7 days and 1 ms after the check', 7 * DAY_MS + 1],
    [true, 'exactly 24 hours before the check', -DAY_MS],
    [false, '24 hours and 1 ms before the check', -DAY_MS - 1],
  ])('is %p %s', (expected, _, offsetMs) => {
    expect(hasPremiumAccess(entitlement, NOW + offsetMs)).toBe(expected);
  });

  test('ignores an expiresAt that passes during the grace period', () => {
    const expiring = {...entitlement, expiresAt: formatOffset(DAY_MS)};
    expect(hasPremiumAccess(expiring, NOW + 6 * DAY_MS)).toBe(true);
  });

  test.each([null, undefined, '', 'invalid'])(
    'is false for a lastCheckedAt of %p',
    lastCheckedAt => {
      expect(hasPremiumAccess({...entitlement, lastCheckedAt}, NOW)).toBe(
        false,
      );
    },
  );

  test('is false without an entitlement', () => {
    expect(hasPremiumAccess(null, NOW)).toBe(false);
  });
});

describe('getPremiumStatus', () => {
  test.each([
    ['active', 5 * DAY_MS - 1],
    ['expiring', 5 * DAY_MS],
    ['expiring', 7 * DAY_MS],
    ['unconfirmed', 7 * DAY_MS + 1],
  ])('is %s %i ms after the check', (expected, offsetMs) => {
    expect(getPremiumStatus(entitlement, NOW + offsetMs)).toBe(expected);
  });

  test('is free without a subscription', () => {
    expect(getPremiumStatus(createEntitlement(null, NOW), NOW)).toBe('free');
  });
});

test('getGracePeriodEnd is 7 days after the check', () => {
  expect(getGracePeriodEnd(entitlement)).toBe(NOW + 7 * DAY_MS);
});

describe('canAccess', () => {
  const listAccessibleNames = isPremium =>
    allCategories
      .filter(({id}) => canAccess({categoryId: id}, isPremium))
      .map(({name}) => name);

  test('a free learner has four categories', () => {
    expect(listAccessibleNames(false)).toEqual([
      'Greetings',
      'Daily Life',
      'Family',
      'Friends',
    ]);
  });

  test('a premium learner has all 50 categories', () => {
    expect(listAccessibleNames(true)).toHaveLength(50);
  });

  test.each([
    ['an item', getItem('phrase_travel_01')],
    ['an itemId', {itemId: 'phrase_travel_01'}],
    [
      'an itemId beside a free categoryId',
      {itemId: 'phrase_travel_01', categoryId: 'phrase_greetings'},
    ],
  ])('premium content named by %s is locked', (_, target) => {
    expect(canAccess(target, false)).toBe(false);
  });
});
