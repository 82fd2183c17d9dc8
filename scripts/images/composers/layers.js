import {getEmojiSvg} from '../emoji';
import {transformMarkup} from '../svg';
import {
  composeArrow,
  composeLabel,
  composeRing,
  composeText,
} from './annotations';
import {composeMonth, composeWeekday} from './calendar';
import {composeCount} from './count';
import {DEFINITIONS} from './definitions';
import {composeDrawing} from './drawing';
import {composeFamilyTree} from './familyTree';
import {composePerson} from './person';

// A layer has exactly one of these keys, which selects its composer.
const COMPOSERS = {
  emoji: ({emoji}) => getEmojiSvg(emoji),
  drawing: composeDrawing,
  person: composePerson,
  familyTree: composeFamilyTree,
  count: composeCount,
  weekday: composeWeekday,
  markedDays: composeMonth,
  arrow: composeArrow,
  ring: composeRing,
  text: composeText,
  label: composeLabel,
};

const composeLayer = layer => {
  const type = Object.keys(COMPOSERS).find(key => key in layer);
  if (!type) {
    throw new Error(`No composer for layer ${JSON.stringify(layer)}`);
  }
  const markup = transformMarkup(COMPOSERS[type](layer), layer);
  return layer.outline ? `<g class="outline">${markup}</g>` : markup;
};

/** Returns the SVG markup of `layers`, which are ordered back to front. */
export const composeLayers = layers =>
  DEFINITIONS + layers.map(composeLayer).join('');
