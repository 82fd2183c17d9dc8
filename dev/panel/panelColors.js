// Deliberately unlike the app's theme, so the panel never reads as a screen.
export const PANEL_COLORS = {
  accent: '#FFD84D',
  backdrop: 'rgba(0, 0, 0, 0.45)',
  control: '#343A46',
  handle: 'rgba(128, 140, 156, 0.45)',
  mutedText: '#B9C1CE',
  surface: '#1C2028',
  text: '#FFFFFF',
};
