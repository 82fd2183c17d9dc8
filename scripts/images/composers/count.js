import {chunk, range} from 'es-toolkit';
import {getEmojiSvg} from '../emoji';
import {transformMarkup} from '../svg';
import {composeLabel} from './annotations';

const GRID_WIDTH = 96;
const GRID_HEIGHT = 66;
const GRID_CENTER_Y = 35;

/** Draws `count` copies of the emoji `item` in centered rows, above the numeral. */
export const composeCount = ({count, item, columnCount}) => {
  const rows = chunk(range(count), columnCount);
  const cellSize = Math.min(
    GRID_WIDTH / columnCount,
    GRID_HEIGHT / rows.length,
  );
  const items = rows.flatMap((row, rowIndex) =>
    row.map((_, columnIndex) => {
      const x = 50 + (columnIndex - (row.length - 1) / 2) * cellSize;
      const y = GRID_CENTER_Y + (rowIndex - (rows.length - 1) / 2) * cellSize;
      return transformMarkup(getEmojiSvg(item), {at: [x, y], size: cellSize});
    }),
  );
  const numeral = composeLabel({label: String(count)});
  return items.join('') + transformMarkup(numeral, {at: [50, 84], size: 28});
};
