// Imitates Fluent's lighting: a highlight at the top right, shade at the bottom left.
const createShadingFilter = (
  id,
  depth,
) => `<filter id="${id}" x="-50%" y="-50%" width="200%" height="200%" color-interpolation-filters="sRGB">
    <feGaussianBlur in="SourceAlpha" stdDeviation="${depth}" result="blur"/>
    <feOffset in="blur" dx="${depth}" dy="${-depth}" result="shadeMask"/>
    <feFlood flood-color="#55205E" flood-opacity=".3"/>
    <feComposite in2="shadeMask" operator="out"/>
    <feComposite in2="SourceGraphic" operator="atop" result="shaded"/>
    <feOffset in="blur" dx="${-depth}" dy="${depth}" result="highlightMask"/>
    <feFlood flood-color="#FFFFFF" flood-opacity=".34"/>
    <feComposite in2="highlightMask" operator="out"/>
    <feComposite in2="shaded" operator="atop"/>
  </filter>`;

/** The classes that drawings and composers can use. */
export const DEFINITIONS = `<defs>
  <style>
    .bevel {filter: url(#bevel)}
    .convex {filter: url(#convex)}
    .outline {filter: url(#outline)}
    .tile {clip-path: url(#tile)}
  </style>
  ${createShadingFilter('bevel', 1.1)}
  ${createShadingFilter('convex', 3.2)}
  <filter id="outline" filterUnits="userSpaceOnUse" x="0" y="0" width="100" height="100" color-interpolation-filters="sRGB">
    <feGaussianBlur in="SourceAlpha" stdDeviation=".8"/>
    <feColorMatrix values="0 0 0 0 1  0 0 0 0 1  0 0 0 0 1  0 0 0 14 -.6"/>
    <feComposite in="SourceGraphic"/>
  </filter>
  <clipPath id="tile"><rect x="5" y="5" width="90" height="90" rx="13"/></clipPath>
</defs>`;
