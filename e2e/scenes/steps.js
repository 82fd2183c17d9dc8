import {maxBy} from 'es-toolkit';
import {allItems} from '../../src/catalog';
import {getControl, getText} from '../support/app';

export const longestPhrase = maxBy(allItems, item => item.hindi.length);

export const typeText = (label, text) => page =>
  getControl(page, label).fill(text);

export const waitForText = text => page =>
  getText(page, text).first().waitFor();

const isPremiumMediaUrl = url => url.pathname.startsWith('/media/');

export const stallDownloads = page => page.route(isPremiumMediaUrl, () => {});

export const failDownloads = page =>
  page.route(isPremiumMediaUrl, route => route.abort());

/** A scene that opens `itemId` from the Continue card, then runs `steps`. */
export const createItemScene = (
  itemId,
  {steps = [], settings, ...scene} = {},
) => ({
  options: {isPremium: true, settings: {lastItemId: itemId, ...settings}},
  steps: [/^Continue/, ...steps],
  ...scene,
});
