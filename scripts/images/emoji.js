import {readFileSync} from 'node:fs';
import {once} from 'es-toolkit';

// Parsed on first use and not imported: the file is too large to transpile.
const loadEmojiSet = once(() =>
  JSON.parse(
    readFileSync(
      require.resolve('@iconify-json/fluent-emoji/icons.json'),
      'utf8',
    ),
  ),
);

/** Returns a Fluent Emoji as SVG, in the medium skin tone if it has one. */
export const getEmojiSvg = name => {
  const {icons, width, height} = loadEmojiSet();
  const icon = icons[`${name}-medium`] ?? icons[name];
  if (!icon) {
    throw new Error(`Unknown Fluent Emoji name "${name}"`);
  }
  return `<svg viewBox="0 0 ${icon.width ?? width} ${icon.height ?? height}">${icon.body}</svg>`;
};
