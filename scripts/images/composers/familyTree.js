import {getEmojiSvg} from '../emoji';
import {transformMarkup} from '../svg';
import {composeLabel} from './annotations';
import {COLORS} from './colors';

const MEMBER_SIZE = 24;
const RELATIVE_SIZE = 45;

const createPortrait = ({emoji, at}, size, ringColor) => {
  const circle = `<circle cx="50" cy="50" r="46.5" fill="#FFFFFF" stroke="${ringColor}" stroke-width="6"/>`;
  const face = transformMarkup(getEmojiSvg(emoji), {size: 76});
  return transformMarkup(circle + face, {at, size});
};

const createLines = (pathData, color, width) =>
  `<path d="${pathData}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linejoin="round"/>`;

/** Draws a tree in which `relativePath` leads from `you` to the enlarged `relative`. */
export const composeFamilyTree = ({familyTree}) => {
  const {
    you,
    relative,
    relativePath,
    others = [],
    otherPaths = '',
  } = familyTree;
  const [youX, youY] = you.at;
  return [
    createLines(otherPaths, COLORS.line, 1.6),
    createLines(relativePath, COLORS.highlight, 2.8),
    ...others.map(member =>
      createPortrait(member, MEMBER_SIZE, COLORS.inactive),
    ),
    createPortrait(you, MEMBER_SIZE, COLORS.label),
    createPortrait(relative, RELATIVE_SIZE, COLORS.highlight),
    transformMarkup(composeLabel({label: 'You'}), {
      at: [youX, youY + 14],
      size: 11,
    }),
  ].join('');
};
