import {createTextPath} from '../textPath';
import {COLORS} from './colors';

const LINE_STYLE = 'fill="none" stroke-linecap="round" stroke-linejoin="round"';

const createOutlinedStroke = (
  shape,
  color,
  width,
) => `<g ${LINE_STYLE} stroke="#FFFFFF" stroke-width="${width + 2.4}">${shape}</g>
    <g ${LINE_STYLE} stroke="${color}" stroke-width="${width}">${shape}</g>`;

export const composeArrow = ({
  arrow: [startX, startY, endX, endY],
  color = COLORS.pointer,
}) => {
  const length = Math.round(Math.hypot(endX - startX, endY - startY));
  const degrees = Math.round(
    (Math.atan2(endY - startY, endX - startX) * 180) / Math.PI,
  );
  const shape = `<path d="M${-length} 0H0M-6.5 -6L0 0L-6.5 6" transform="translate(${endX} ${endY}) rotate(${degrees})"/>`;
  return createOutlinedStroke(shape, color, 4.4);
};

export const composeRing = ({ring: [x, y, radiusX, radiusY = radiusX]}) => {
  const shape = `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}"/>`;
  return createOutlinedStroke(shape, COLORS.pointer, 2.6);
};

/** Draws `text` with a font size of 100, so the layer's `size` is its font size. */
export const composeText = ({text, color = COLORS.text}) =>
  createTextPath({text, x: 50, y: 50, size: 100, color});

/** Draws `label` in a pill of height 100, so the layer's `size` is its height. */
export const composeLabel = ({label}) => {
  const width = 56 + label.length * 44;
  return (
    `<rect x="${50 - width / 2}" width="${width}" height="100" rx="50" fill="${COLORS.label}" stroke="${COLORS.onLabel}" stroke-width="6"/>` +
    createTextPath({text: label, x: 50, y: 50, size: 76, color: COLORS.onLabel})
  );
};
