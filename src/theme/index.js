export {getTint} from './colors';
export * from './ThemeProvider';
export * from './typography';

export const spacing = {screen: 16, gap: 10};

export const radii = {tight: 6, button: 16, card: 20, sheet: 32};

export const MIN_TOUCH_SIZE = 48;
