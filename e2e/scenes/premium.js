import {createPremiumEntitlement} from '../../test/fixtures/storedData';
import {getText, recordVoice} from '../support/app';
import {
  createItemScene,
  failDownloads,
  stallDownloads,
  waitForText,
} from './steps';

const PREMIUM = {isPremium: true};
const BUY = /^Buy for/;

const createPaywallScene = (billing, ...steps) => ({
  options: {billing},
  steps: ['Travel', ...steps],
});

const createOfflineOptions = checkedDaysAgo => ({
  billing: {outcome: 'unavailable'},
  entitlement: createPremiumEntitlement({checkedDaysAgo}),
});

const reconnectNetwork = async page => {
  await page.context().setOffline(true);
  await page.context().setOffline(false);
};

export const PREMIUM_SCENES = {
  paywall: createPaywallScene({}),
  'paywall-loading': createPaywallScene({delayMs: 60000}),
  'paywall-unavailable': createPaywallScene({outcome: 'unavailable'}),
  'paywall-no-plans': createPaywallScene({hasPlans: false}),
  'paywall-purchasing': createPaywallScene({delayMs: 5000}, BUY),
  'paywall-pending': createPaywallScene({outcome: 'pending'}, BUY),
  'paywall-cancelled': createPaywallScene({outcome: 'cancelled'}, BUY),
  'paywall-nothing-to-restore': createPaywallScene({}, 'Restore'),
  'paywall-success': createPaywallScene({}, BUY),
  'paywall-unconfirmed': {options: createOfflineOptions(8), steps: ['Travel']},
  'home-grace-period': {options: createOfflineOptions(6)},
  'list-premium-lapsed': {
    options: {
      ...PREMIUM,
      billing: {entitlement: 'expired', outcome: 'unavailable'},
    },
    steps: [
      'Travel',
      'Developer panel',
      page => getText(page, 'Success').click(),
      page => getText(page, 'Close panel').click(),
      reconnectNetwork,
      waitForText('This needs Premium'),
    ],
  },
  'list-downloading': {
    prepare: stallDownloads,
    options: PREMIUM,
    steps: ['Vocabulary', 'Food & Drink'],
  },
  'list-offline': {prepare: failDownloads, options: PREMIUM, steps: ['Health']},
  'detail-offline': createItemScene('word_food_drink_02', {
    prepare: failDownloads,
  }),
  'settings-free': {steps: ['Settings']},
  'settings-downloading': {
    options: PREMIUM,
    steps: [
      'Settings',
      'Download all audio',
      waitForText(/^[1-9].* of .* MB$/),
    ],
  },
  'settings-download-failed': {
    prepare: failDownloads,
    options: PREMIUM,
    steps: ['Settings', 'Download all audio', waitForText('Retry')],
  },
  'settings-delete-recordings': {
    steps: [
      /^Start here/,
      recordVoice,
      'Back',
      'Settings',
      'Delete my recordings',
    ],
  },
  'settings-voice': {steps: ['Settings', 'Voice']},
  'document-terms': {steps: ['Settings', 'Terms']},
  'document-privacy': {steps: ['Settings', 'Privacy']},
  'document-credits': {steps: ['Settings', 'Credits']},
};
