/** Wraps `markup`, in a 100 × 100 coordinate system, in an SVG document. */
export function createSvgDocument(markup, pixelSize) {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${pixelSize}" height="${pixelSize}" viewBox="0 0 100 100">${markup}</svg>`;
}
