const FILLS = { primaryFill: '#08820E', destructiveFill: '#AB1E3E', onFill: '#FFFFFF' };

export const DARK_THEME = {
  isDark: true,
  colors: {
    ...FILLS,
    background: '#0A0A0B',
    card: '#171717',
    inset: '#222123',
    outline: '#303030',
    text: '#FFFFFF',
    mutedText: '#A3A3A8',
    accent: '#3AD04B',
    info: '#5AA9FF',
    warning: '#F9A03F',
    danger: '#FF7B7B',
    heroStart: '#0F3314',
    heroEnd: '#0A1A0C',
  },
};

export type Theme = typeof DARK_THEME;
export type ColorName = keyof Theme['colors'];

export const LIGHT_THEME: Theme = {
  isDark: false,
  colors: {
    ...FILLS,
    background: '#F4F4F5',
    card: '#FFFFFF',
    inset: '#F4F4F5',
    outline: '#E4E4E7',
    text: '#0A0A0B',
    mutedText: '#5F5F66',
    accent: '#06700C',
    info: '#0B57C2',
    warning: '#934A00',
    danger: '#AB1E3E',
    heroStart: '#08820E',
    heroEnd: '#054D09',
  },
};

export const RADII = { card: 20, inset: 16, tile: 14, pill: 999 };
export const SCREEN_MARGIN = 16;
export const CARD_GAP = 12;
export const MIN_TOUCH_SIZE = 44;

/** Returns the #RRGGBB `color` at 12% opacity. */
export function createTint(color: string): string {
  return `${color}1F`;
}
