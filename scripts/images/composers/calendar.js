import {range} from 'es-toolkit';
import {createTextPath} from '../textPath';
import {COLORS} from './colors';
import {composeDrawing} from './drawing';

const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
const MONTH_DAY_COUNT = 31;
const CELL_WIDTH = 10.4;

const getColumnX = columnIndex => 14 + columnIndex * 12;

const createCell = ({columnIndex, y, height, isMarked}) => {
  const x = getColumnX(columnIndex) - CELL_WIDTH / 2;
  return `<rect x="${x}" y="${y}" width="${CELL_WIDTH}" height="${height}" rx="3" fill="${isMarked ? COLORS.label : COLORS.inactive}"/>`;
};

/** Draws a calendar page with a Monday-first week strip and `weekday` marked. */
export const composeWeekday = ({weekday, color}) => {
  const cells = WEEKDAYS.map((name, columnIndex) => {
    const isMarked = name === weekday;
    const height = isMarked ? 42 : 20;
    const cell = createCell({
      columnIndex,
      y: 64 - height / 2,
      height,
      isMarked,
    });
    const initial = createTextPath({
      text: name[0],
      x: getColumnX(columnIndex),
      y: 64,
      size: 8.4,
      color: isMarked ? COLORS.onLabel : COLORS.text,
    });
    return cell + initial;
  });
  const title = createTextPath({
    text: weekday.toUpperCase(),
    x: 50,
    y: 23,
    size: 19,
    color: COLORS.onLabel,
  });
  return (
    composeDrawing({drawing: 'calendar-page', color}) + title + cells.join('')
  );
};

/** Draws a month grid with the days from `firstDay` to `lastDay` marked. */
export const composeMonth = ({markedDays: [firstDay, lastDay], color}) => {
  const cells = range(MONTH_DAY_COUNT).map(index =>
    createCell({
      columnIndex: index % WEEKDAYS.length,
      y: 39 + Math.floor(index / WEEKDAYS.length) * 10,
      height: 8.4,
      isMarked: index + 1 >= firstDay && index + 1 <= lastDay,
    }),
  );
  return composeDrawing({drawing: 'calendar-page', color}) + cells.join('');
};
