import dayjs from 'dayjs';
import {createEmptyCard, fsrs, Rating} from 'ts-fsrs';
import {getItem} from '../catalog';
import {canAccess} from './access';

const MAX_SESSION_CARD_COUNT = 20;

const LEARNED_DAY_COUNT = 2;

// With a single step, a miss is due again today and a correct answer on a later day.
const scheduler = fsrs({
  enable_fuzz: false,
  learning_steps: ['1m'],
  relearning_steps: ['1m'],
});

const serializeSchedule = fsrsCard => ({
  ...fsrsCard,
  due: fsrsCard.due.getTime(),
  last_review: fsrsCard.last_review?.getTime() ?? null,
});

/** Returns a card for `item` that is due at `now`. */
export const createReviewCard = (item, now) => ({
  itemKind: item.kind,
  itemId: item.id,
  schedule: serializeSchedule(createEmptyCard(now)),
  correctDates: [],
});

export const gradeReviewCard = (card, isCorrect, now) => {
  // ts-fsrs throws on a negative interval, which a clock change can produce.
  const schedule = {
    ...card.schedule,
    last_review: Math.min(now, card.schedule.last_review ?? now),
  };
  const rating = isCorrect ? Rating.Good : Rating.Again;
  const correctDates = new Set([
    ...card.correctDates,
    dayjs(now).format('YYYY-MM-DD'),
  ]);
  return {
    ...card,
    schedule: serializeSchedule(scheduler.next(schedule, now, rating).card),
    correctDates: isCorrect ? [...correctDates].slice(-LEARNED_DAY_COUNT) : [],
  };
};

/** Counts the `items` answered correctly on two different days and not missed since. */
export const countLearnedItems = (items, reviewCards) =>
  items.filter(
    item => reviewCards[item.id]?.correctDates.length >= LEARNED_DAY_COUNT,
  ).length;

const isReviewable = (card, isPremium) =>
  getItem(card.itemId) !== undefined && canAccess(card, isPremium);

/** Returns one session's items: accessible, due by the end of today, earliest first. */
export const getReviewQueue = ({reviewCards, isPremium, now}) => {
  const queue = [];
  let dueLimit = dayjs(now).add(1, 'day').startOf('day').valueOf();
  // Only the earliest cards are kept sorted, so a long backlog takes linear time.
  for (const card of Object.values(reviewCards)) {
    if (card.schedule.due < dueLimit && isReviewable(card, isPremium)) {
      queue.push(card);
      queue.sort((first, second) => first.schedule.due - second.schedule.due);
      if (queue.length > MAX_SESSION_CARD_COUNT) {
        dueLimit = queue.pop().schedule.due;
      }
    }
  }
  return queue.map(card => getItem(card.itemId));
};

/** Returns the earliest due time among accessible cards, or null without any. */
export const getNextDueTime = ({reviewCards, isPremium}) => {
  const dueTimes = Object.values(reviewCards)
    .filter(card => isReviewable(card, isPremium))
    .map(card => card.schedule.due);
  return dueTimes.length > 0 ? Math.min(...dueTimes) : null;
};
