import {readFileSync} from 'node:fs';
import path from 'node:path';

/** Returns drawings/<drawing>.svg, with `color` as its `currentColor`. */
export const composeDrawing = ({drawing, color = '#39A9F5'}) => {
  const filePath = path.join(__dirname, '../drawings', `${drawing}.svg`);
  return `<g color="${color}">${readFileSync(filePath, 'utf8')}</g>`;
};
