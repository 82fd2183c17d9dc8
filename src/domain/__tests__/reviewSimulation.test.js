import {intersection, keyBy, range} from 'es-toolkit';
import {getCategoryItems} from '../../catalog';
import {
  countLearnedItems,
  createReviewCard,
  getReviewQueue,
  gradeReviewCard,
} from '../review';

const DAY_COUNT = 60;

const [lapsedItem, ...knownItems] = getCategoryItems('phrase_greetings');
const missedItems = getCategoryItems('word_family').slice(0, 5);
const lockedItems = getCategoryItems('phrase_travel');

const getTime = dayIndex => new Date(2027, 0, 1 + dayIndex, 10).getTime();

// `lapsedItem` is missed at its third review only.
const isAnswerCorrect = (item, card) =>
  item === lapsedItem ? card.schedule.reps !== 2 : knownItems.includes(item);

/** Simulates a free learner who completes one session a day. */
const simulateReviews = () => {
  const reviewCards = keyBy(
    [...lockedItems, ...knownItems, lapsedItem, ...missedItems].map(item =>
      createReviewCard(item, getTime(0)),
    ),
    card => card.itemId,
  );
  const sessions = [];
  for (const now of range(DAY_COUNT).map(getTime)) {
    const items = getReviewQueue({reviewCards, isPremium: false, now});
    for (const item of items) {
      const card = reviewCards[item.id];
      reviewCards[item.id] = gradeReviewCard(
        card,
        isAnswerCorrect(item, card),
        now,
      );
    }
    sessions.push(items);
  }
  return {reviewCards, sessions};
};

describe('60 days of Review', () => {
  const {reviewCards, sessions} = simulateReviews();

  const listIntervalDays = item => {
    const days = range(DAY_COUNT).filter(day => sessions[day].includes(item));
    return days.slice(1).map((day, index) => day - days[index]);
  };

  test('a missed item returns the next day', () => {
    expect(new Set(missedItems.flatMap(listIntervalDays))).toEqual(
      new Set([1]),
    );
  });

  test('a known item returns after a longer interval each time', () => {
    for (const item of knownItems) {
      const intervals = listIntervalDays(item);

      expect(intervals.length).toBeGreaterThanOrEqual(2);
      intervals.forEach((interval, index) =>
        expect(interval).toBeGreaterThan(intervals[index - 1] ?? 1),
      );
    }
  });

  test('a miss shortens the interval of a known item', () => {
    const [, intervalBeforeMiss, intervalAfterMiss] =
      listIntervalDays(lapsedItem);

    expect(intervalBeforeMiss).toBeGreaterThan(7);
    expect(intervalAfterMiss).toBe(1);
  });

  test('a locked item never appears', () => {
    expect(intersection(sessions.flat(), lockedItems)).toEqual([]);
  });

  test('no session exceeds 20 cards', () => {
    expect(Math.max(...sessions.map(items => items.length))).toBe(20);
  });

  test('only the known items end up learned', () => {
    expect(countLearnedItems(knownItems, reviewCards)).toBe(knownItems.length);
    expect(
      countLearnedItems([...missedItems, ...lockedItems], reviewCards),
    ).toBe(0);
  });
});
