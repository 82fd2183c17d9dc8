import {getBundledSource} from '../../src/catalog/media';

/** Returns the player requests for the bundled clips of `forms` at normal speed. */
export const createGuideRequests = (...forms) =>
  forms.map(form => ({source: getBundledSource(form.audioKey), rate: 1}));

export const listPlayedSources = player =>
  player.requests.map(({source}) => source);
