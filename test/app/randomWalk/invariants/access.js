import assert from 'node:assert/strict';
import dayjs from 'dayjs';
import {difference, partition} from 'es-toolkit';
import {allCategories, allItems} from '../../../../src/catalog';
import LockedScreen from '../../../../src/components/LockedScreen';
import Question from '../../../../src/features/practice/Question';
import {readCollection} from '../../../fixtures/storedData';
import {observeCalls, observeResults} from '../device';
import {findProps} from '../view';

// The rules are restated here, so that a defect in src/domain/access cannot hide itself.
const GRACE_PERIOD_HOURS = 7 * 24;
const MAX_CLOCK_SKEW_HOURS = 24;
const PREMIUM_QUIZ_TYPES = ['pictureMatch', 'wordBuilder', 'phraseBuilder'];

// Item ids, audio keys and media file names start with their category id.
const PREMIUM_IDS = [
  ...allCategories.filter(({tier}) => tier === 'premium').map(({id}) => id),
  ...PREMIUM_QUIZ_TYPES,
];

const isPremiumId = id => PREMIUM_IDS.some(prefix => id?.startsWith(prefix));

const listHindiTexts = items =>
  items
    .flatMap(item => [
      item,
      item.femaleSpeakerVariant,
      ...(item.examples ?? []),
    ])
    .map(form => form?.hindi);

const [premiumItems, freeItems] = partition(allItems, ({id}) =>
  isPremiumId(id),
);
const PREMIUM_TEXTS = difference(
  listHindiTexts(premiumItems),
  listHindiTexts(freeItems),
);

const listOpenIds = ({elements, route}) => {
  const params = findProps(elements, LockedScreen) ? {} : route?.params;
  const questionProps = findProps(elements, Question);
  return [
    params?.itemId,
    // A quiz's summary stays open after a lapse.
    route?.name === 'Quiz'
      ? questionProps?.question.item.id
      : params?.categoryId,
    questionProps?.quizType,
    ...elements.map(({props}) => props.form?.audioKey),
  ].filter(Boolean);
};

/** Premium content is opened or played only with a recent confirmation from billing. */
export const createAccessCheck = device => {
  const {billing, player, speech} = device.services;
  let confirmedAt = null;
  let hadAccess = false;
  let hadQuestion = false;
  let lockedPlays = [];

  const hasPremium = () => {
    const ageHours = dayjs().diff(confirmedAt, 'hour', true);
    return (
      confirmedAt !== null &&
      ageHours >= -MAX_CLOCK_SKEW_HOURS &&
      ageHours <= GRACE_PERIOD_HOURS
    );
  };

  device.events.on('launch', () => {
    const entitlement = readCollection(device.services, 'entitlement');
    confirmedAt = entitlement?.isPremium ? entitlement.lastCheckedAt : null;
  });
  for (const methodName of ['getEntitlement', 'purchase', 'restore']) {
    observeResults(billing, methodName, () => {
      confirmedAt =
        billing.getState().entitlement === 'active' ? Date.now() : null;
    });
  }
  observeCalls(player, 'play', ({source}) => {
    const fileName = source.uri?.split('/media/')[1];
    if (isPremiumId(fileName) && !hasPremium()) {
      lockedPlays.push(fileName);
    }
  });
  observeCalls(speech, 'speak', ({text}) => {
    if (PREMIUM_TEXTS.includes(text) && !hasPremium()) {
      lockedPlays.push(text);
    }
  });

  return ({view}) => {
    const hasQuestion = Boolean(findProps(view.elements, Question));
    // A quiz that started with premium may finish.
    const isQuizExempt = hadAccess && (hadQuestion || hasQuestion);
    // Some of the free example words in Sounds are also premium words.
    const canPlayPremium = isQuizExempt || view.route?.name === 'Sounds';
    assert(
      canPlayPremium || lockedPlays.length === 0,
      `Locked audio was played: ${lockedPlays}.`,
    );

    const hasAccess = hasPremium() || (hadAccess && hasQuestion);
    if (device.isForeground && !hasAccess) {
      const lockedId = listOpenIds(view).find(isPremiumId);
      assert(!lockedId, `Locked content is open: ${lockedId}.`);
    }

    lockedPlays = [];
    hadAccess = hasAccess;
    hadQuestion = hasQuestion;
  };
};
