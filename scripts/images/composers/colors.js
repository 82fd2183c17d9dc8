// One picture serves both themes, so lines use mid tones and text has a backdrop.
export const COLORS = {
  highlight: '#FFB01F',
  pointer: '#FF5A4A',
  line: '#93AABB',
  label: '#0A6FB0',
  onLabel: '#FFFFFF',
  text: '#0F3A57',
  inactive: '#CBD3E6',
};
