import {memoize} from 'es-toolkit';
import {create} from 'fontkit';
import {readFileSync} from 'node:fs';

const FONT_FILES = {
  latin: '@expo-google-fonts/nunito/800ExtraBold/Nunito_800ExtraBold.ttf',
  devanagari:
    '@expo-google-fonts/noto-sans-devanagari/700Bold/NotoSansDevanagari_700Bold.ttf',
};

const loadFont = memoize(script =>
  create(readFileSync(require.resolve(FONT_FILES[script]))),
);

/**
 * Returns `text` as SVG outlines whose bounding box is centered on (x, y), so
 * that rendering does not depend on system fonts.
 */
export const createTextPath = ({text, x, y, size, color, script = 'latin'}) => {
  const font = loadFont(script);
  const {glyphs, positions, bbox} = font.layout(text);
  const scale = size / font.unitsPerEm;
  const centerX = (bbox.minX + bbox.maxX) / 2;
  const centerY = (bbox.minY + bbox.maxY) / 2;

  let paths = '';
  let advance = 0;
  for (const [index, glyph] of glyphs.entries()) {
    const {xOffset, yOffset, xAdvance} = positions[index];
    paths += `<path d="${glyph.path.translate(advance + xOffset, yOffset).toSVG()}"/>`;
    advance += xAdvance;
  }
  // The y axis of a font points up, hence the negative scale.
  return `<g fill="${color}" transform="translate(${x} ${y}) scale(${scale} ${-scale}) translate(${-centerX} ${-centerY})">${paths}</g>`;
};
