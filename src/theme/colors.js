const sharedColors = {
  blue: '#39B8FF',
  yellow: '#FFCB3A',
  red: '#FF7A69',
  green: '#0ED89E',
  heroStart: '#39B8FF',
  heroEnd: '#7FE3FA',
  // Text and controls on the hero gradient or an accent, which do not change with the theme.
  onAccent: '#0B2C44',
  heroSurface: '#FFFFFF',
  onHeroSurface: '#0A6FB0',
  record: '#C93D2B',
  onRecord: '#FFFFFF',
  transparent: 'transparent',
};

export const lightColors = {
  ...sharedColors,
  background: '#EAF7FF',
  surface: '#FFFFFF',
  surfaceVariant: '#F1F8FD',
  text: '#0F3A57',
  textSecondary: '#4F6F85',
  primary: '#0A6FB0',
  onPrimary: '#FFFFFF',
  border: '#D3E6F2',
  success: '#06785A',
  danger: '#B93626',
  star: '#F2A100',
  blueTint: '#DBF2FF',
  yellowTint: '#FFF3CC',
  redTint: '#FFE6E2',
  greenTint: '#D8F8EE',
  shadow: 'rgba(15, 58, 87, 0.08)',
  scrim: 'rgba(11, 31, 46, 0.55)',
};

export const darkColors = {
  ...sharedColors,
  background: '#0B1F2E',
  surface: '#143247',
  surfaceVariant: '#0F283A',
  text: '#EAF7FF',
  textSecondary: '#9DBBCF',
  primary: '#6CCBFF',
  onPrimary: '#0B1F2E',
  border: '#27495F',
  success: '#4BE8B9',
  danger: '#FF9C8F',
  star: '#FFCB3A',
  blueTint: '#17435F',
  yellowTint: '#463F22',
  redTint: '#4A2F33',
  greenTint: '#124640',
  shadow: 'rgba(0, 0, 0, 0.18)',
  scrim: 'rgba(2, 10, 16, 0.7)',
};

const TINTS = ['yellowTint', 'redTint', 'greenTint', 'blueTint'];

/** Returns a tint token. Consecutive values of the 1-based `order` get different tints. */
export const getTint = order => TINTS[(order - 1) % TINTS.length];
