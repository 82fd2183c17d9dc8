import sharp from 'sharp';
import {composeDrawing} from '../composers/drawing';
import {getPictureSource, renderPicture} from '../wordPictures';

const SAMOSA_IMAGE_KEY = 'word_food_drink_19_image';

describe('renderPicture', () => {
  test('returns a 512 px WebP with an alpha channel', async () => {
    const picture = await renderPicture(SAMOSA_IMAGE_KEY);

    expect(await sharp(picture).metadata()).toMatchObject({
      format: 'webp',
      width: 512,
      height: 512,
      hasAlpha: true,
    });
  });

  test('returns identical bytes for repeated calls', async () => {
    const firstPicture = await renderPicture(SAMOSA_IMAGE_KEY);
    const secondPicture = await renderPicture(SAMOSA_IMAGE_KEY);

    expect(firstPicture.equals(secondPicture)).toBe(true);
  });
});

describe('getPictureSource', () => {
  test('includes the content of a referenced drawing', () => {
    expect(getPictureSource(SAMOSA_IMAGE_KEY)).toContain(
      composeDrawing({drawing: 'samosa'}),
    );
  });

  test('throws an error that names an imageKey without a recipe', () => {
    expect(() => getPictureSource('word_unknown_01_image')).toThrow(
      'word_unknown_01_image',
    );
  });
});
