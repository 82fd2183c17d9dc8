import sharp from 'sharp';
import {COLORS} from '../composers/colors';
import {composeLayers} from '../composers/layers';
import {getEmojiSvg} from '../emoji';
import {createSvgDocument} from '../svg';

const RED_SWATCH = {drawing: 'swatch', color: '#FF0000'};
const BLUE_SWATCH = {drawing: 'swatch', color: '#0000FF'};

const getPixelColor = async (layers, [left, top]) => {
  const svg = createSvgDocument(composeLayers(layers), 100);
  const pixel = await sharp(Buffer.from(svg))
    .extract({left, top, width: 1, height: 1})
    .removeAlpha()
    .raw()
    .toBuffer();
  return `#${pixel.toString('hex').toUpperCase()}`;
};

describe('composeLayers', () => {
  test('draws a later layer over an earlier one', async () => {
    expect(await getPixelColor([RED_SWATCH, BLUE_SWATCH], [40, 40])).toBe(
      '#0000FF',
    );
  });

  test('scales a layer to `size` and centers it on `at`', async () => {
    const layers = [RED_SWATCH, {...BLUE_SWATCH, at: [30, 30], size: 20}];

    expect(await getPixelColor(layers, [28, 28])).toBe('#0000FF');
    expect(await getPixelColor(layers, [45, 45])).toBe('#FF0000');
  });

  test('repeats `item` exactly `count` times', () => {
    const markup = composeLayers([{count: 7, item: 'mango', columnCount: 4}]);

    const occurrenceCount = markup.split(getEmojiSvg('mango')).length - 1;
    expect(occurrenceCount).toBe(7);
  });

  test('marks the cell of `weekday` and not the adjacent cell', async () => {
    const layers = [{weekday: 'Thu'}];

    expect(await getPixelColor(layers, [50, 56])).toBe(COLORS.label);
    expect(await getPixelColor(layers, [62, 56])).toBe(COLORS.inactive);
  });

  test('marks both bounds of `markedDays`', () => {
    const markup = composeLayers([{markedDays: [8, 14]}]);

    expect(markup.match(new RegExp(COLORS.label, 'g'))).toHaveLength(7);
  });

  test('highlights the path to the relative in a family tree', async () => {
    const familyTree = {
      you: {emoji: 'person', at: [50, 15]},
      relative: {emoji: 'boy', at: [50, 74]},
      relativePath: 'M50 15V74',
    };

    expect(await getPixelColor([{familyTree}], [50, 44])).toBe(
      COLORS.highlight,
    );
  });

  test('converts text to paths', () => {
    const markup = composeLayers([{text: 'You'}]);

    expect(markup.match(/<path /g)).toHaveLength(3);
    expect(markup).not.toContain('<text');
  });

  test('selects the medium skin tone', () => {
    expect(composeLayers([{emoji: 'woman'}])).toContain(
      getEmojiSvg('woman-medium'),
    );
  });

  test('throws an error that names an unknown emoji', () => {
    expect(() => composeLayers([{emoji: 'okra'}])).toThrow('"okra"');
  });

  test('throws an error that quotes a layer without a composer', () => {
    expect(() => composeLayers([{photo: 'cat'}])).toThrow('{"photo":"cat"}');
  });
});
