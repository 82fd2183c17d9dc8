import {getEmojiSvg} from '../emoji';
import {transformMarkup} from '../svg';
import {composeDrawing} from './drawing';

/** Draws the head emoji `person` on a torso in `color`. */
export const composePerson = ({person, color}) => {
  const torso = composeDrawing({drawing: 'torso', color});
  return torso + transformMarkup(getEmojiSvg(person), {at: [50, 33], size: 64});
};
