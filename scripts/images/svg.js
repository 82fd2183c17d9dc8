import sharp from 'sharp';

// Fluent's inner-shadow filters discard anti-aliasing; downscaling restores it.
const SUPERSAMPLING_FACTOR = 1.5;

/** Wraps `markup`, in a 100 × 100 coordinate system, in an SVG document. */
export const createSvgDocument = (markup, pixelSize) =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="${pixelSize}" height="${pixelSize}" viewBox="0 0 100 100">${markup}</svg>`;

export const renderWebp = async (markup, {pixelSize, webpOptions}) => {
  const svg = createSvgDocument(markup, pixelSize * SUPERSAMPLING_FACTOR);
  // Two pipelines, because sharp would rasterize an SVG at the resized size.
  const {data, info} = await sharp(Buffer.from(svg))
    .raw()
    .toBuffer({resolveWithObject: true});
  const {width, height, channels} = info;
  return sharp(data, {raw: {width, height, channels}})
    .resize(pixelSize)
    .webp(webpOptions)
    .toBuffer();
};

/** Scales 100 × 100 `markup` to `size` and centers it on the point `at`. */
export const transformMarkup = (
  markup,
  {at = [50, 50], size = 100, rotate = 0, flip = false},
) => {
  const scale = size / 100;
  return `<g transform="translate(${at}) rotate(${rotate}) scale(${flip ? -scale : scale} ${scale}) translate(-50 -50)">${markup}</g>`;
};
