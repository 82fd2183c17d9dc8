import path from 'node:path';
import sharp from 'sharp';
import {createSvgDocument} from './svg';
import {createTextPath} from './textPath';

const ICON_SIZE = 1024;

const DEFINITIONS = `<defs>
  <linearGradient id="tile" x2="1" y2="1"><stop stop-color="#5CCBFF"/><stop offset=".45" stop-color="#2BAEFA"/><stop offset="1" stop-color="#1493E6"/></linearGradient>
  <linearGradient id="background" x2="0" y2="1"><stop stop-color="#FFFFFF"/><stop offset="1" stop-color="#DBF2FF"/></linearGradient>
  <filter id="shadow" x="-30%" y="-30%" width="160%" height="160%" color-interpolation-filters="sRGB"><feDropShadow dx="0" dy="1.6" stdDeviation="1.8" flood-color="#0A6FB0" flood-opacity=".35"/></filter>
</defs>`;

const TILE_PATH =
  'M34 0H66C87 0 100 13 100 34V66C100 87 87 100 66 100H6Q0 100 0 94V34C0 13 13 0 34 0Z';

const createLogo = ({scale, outlineWidth = 0}) => {
  const syllable = createTextPath({
    text: 'बो',
    script: 'devanagari',
    x: 50,
    y: 48,
    size: 70,
    color: '#FFFFFF',
  });
  return `${DEFINITIONS}<g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
    <path d="${TILE_PATH}" fill="url(#tile)" stroke="#FFFFFF" stroke-width="${outlineWidth}" filter="url(#shadow)"/>
    <g filter="url(#shadow)">${syllable}</g>
  </g>`;
};

const rasterizeIcon = markup =>
  sharp(Buffer.from(createSvgDocument(markup, ICON_SIZE)));

export const writeAppIcons = async outputDirectory => {
  const background = '<rect width="100" height="100" fill="url(#background)"/>';
  // App Store Connect rejects an icon that has an alpha channel.
  await rasterizeIcon(background + createLogo({scale: 0.74}))
    .removeAlpha()
    .toFile(path.join(outputDirectory, 'icon.png'));
  // The tight corner must stay inside Android's safe zone, a circle of 66/108 of
  // the width. The outline separates the tile from the blue background layer.
  await rasterizeIcon(createLogo({scale: 0.42, outlineWidth: 6})).toFile(
    path.join(outputDirectory, 'adaptive-icon.png'),
  );
  await rasterizeIcon(createLogo({scale: 0.68})).toFile(
    path.join(outputDirectory, 'splash-icon.png'),
  );
};
