import {HINDI_LINE_HEIGHT} from '../../components/HindiText';

const MAX_FONT_SIZE = 110;

// An upper estimate of a Devanagari character's advance width, in ems.
const CHARACTER_WIDTH = 0.72;

// Marks above or below a letter, which add no width.
const NONSPACING_MARKS = /[\u0901\u0902\u093C\u0941-\u0948\u094D]/g;

const estimateWidth = text =>
  text.replace(NONSPACING_MARKS, '').length * CHARACTER_WIDTH;

/** Returns a font size at which `text` fills the box without breaking a word. */
export const computeFontSize = (text, {width, height}) => {
  const wordLimit = width / Math.max(...text.split(' ').map(estimateWidth));
  const areaLimit = Math.sqrt(
    (width * height) / (estimateWidth(text) * HINDI_LINE_HEIGHT),
  );
  return Math.floor(Math.min(MAX_FONT_SIZE, wordLimit, areaLimit));
};
