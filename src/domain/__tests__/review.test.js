import {keyBy} from 'es-toolkit';
import {getCategoryItems, getItem} from '../../catalog';
import {
  countLearnedItems,
  createReviewCard,
  getNextDueTime,
  getReviewQueue,
  gradeReviewCard,
} from '../review';

const greetings = getCategoryItems('phrase_greetings');
const [hello] = greetings;
const premiumItem = getItem('phrase_travel_01');

const getTime = (dayIndex, hour = 10, minute = 0) =>
  new Date(2027, 0, 1 + dayIndex, hour, minute).getTime();

const indexCards = (...cards) => keyBy(cards, card => card.itemId);

/** Each of `answers` is `[time, isCorrect]`. */
const createGradedCard = (...answers) =>
  answers.reduce(
    (card, [time, isCorrect]) => gradeReviewCard(card, isCorrect, time),
    createReviewCard(hello, answers[0][0]),
  );

const getFreeQueue = (cards, now) =>
  getReviewQueue({reviewCards: indexCards(...cards), isPremium: false, now});

describe('getReviewQueue', () => {
  test('includes a missed item on the same day', () => {
    const card = createGradedCard([getTime(0), false]);

    expect(getFreeQueue([card], getTime(0))).toEqual([hello]);
  });

  test('omits a correctly answered item for the rest of the day', () => {
    const card = createGradedCard([getTime(0), true]);

    expect(getFreeQueue([card], getTime(0, 23, 59))).toEqual([]);
  });

  test('omits a missed item once it is answered correctly', () => {
    const card = createGradedCard([getTime(0), false], [getTime(0, 11), true]);

    expect(getFreeQueue([card], getTime(0, 12))).toEqual([]);
  });

  test('returns the 20 most overdue items of a backlog', () => {
    const cards = greetings.map((item, index) =>
      createReviewCard(item, getTime(-index)),
    );

    expect(getFreeQueue(cards, getTime(30))).toEqual(
      greetings.slice(-20).reverse(),
    );
  });

  test('includes a premium item only with premium', () => {
    const reviewCards = indexCards(createReviewCard(premiumItem, getTime(0)));
    const now = getTime(0);

    expect(getReviewQueue({reviewCards, isPremium: false, now})).toEqual([]);
    expect(getReviewQueue({reviewCards, isPremium: true, now})).toEqual([
      premiumItem,
    ]);
  });

  test('omits an id that is not in the catalog', () => {
    const card = createReviewCard({id: 'removed', kind: 'word'}, getTime(0));

    expect(getFreeQueue([card], getTime(0))).toEqual([]);
  });
});

describe('gradeReviewCard', () => {
  test('schedules a card the same after a JSON round trip', () => {
    const card = createGradedCard([getTime(0), true]);
    const storedCard = JSON.parse(JSON.stringify(card));

    expect(gradeReviewCard(storedCard, true, getTime(3))).toEqual(
      gradeReviewCard(card, true, getTime(3)),
    );
  });

  test('schedules a card after the clock is set back', () => {
    const card = createGradedCard([getTime(30), true], [getTime(0), true]);

    expect(card.schedule.due).toBeGreaterThan(getTime(0));
  });

  test('does not postpone an item for repeats within one quiz', () => {
    const answer = [getTime(0), true];

    expect(createGradedCard(answer, answer, answer).schedule.due).toBeLessThan(
      getTime(7),
    );
  });
});

describe('countLearnedItems', () => {
  const countLearned = (...answers) =>
    countLearnedItems(greetings, indexCards(createGradedCard(...answers)));
  const correctOnTwoDays = [
    [getTime(0, 23, 55), true],
    [getTime(1, 0, 5), true],
  ];

  test('counts an item answered correctly on two calendar days', () => {
    expect(countLearned(...correctOnTwoDays)).toBe(1);
  });

  test('does not count two correct answers on one day', () => {
    expect(countLearned([getTime(0, 1), true], [getTime(0, 23), true])).toBe(0);
  });

  test('does not count an item missed since', () => {
    expect(countLearned(...correctOnTwoDays, [getTime(2), false])).toBe(0);
  });

  test('needs two more days after a miss', () => {
    const answers = [
      ...correctOnTwoDays,
      [getTime(2), false],
      [getTime(3), true],
    ];

    expect(countLearned(...answers)).toBe(0);
    expect(countLearned(...answers, [getTime(4), true])).toBe(1);
  });
});

describe('getNextDueTime', () => {
  test('returns the earliest due time of an accessible card', () => {
    const reviewCards = indexCards(
      createReviewCard(premiumItem, getTime(1)),
      createReviewCard(greetings[0], getTime(5)),
      createReviewCard(greetings[1], getTime(3)),
    );

    expect(getNextDueTime({reviewCards, isPremium: false})).toBe(getTime(3));
  });

  test('returns null without cards', () => {
    expect(getNextDueTime({reviewCards: {}, isPremium: true})).toBeNull();
  });
});
