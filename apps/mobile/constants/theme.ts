import palette from './palette.json';

/** Each name is also a class: `bg-primarySoft`, `border-line`. */
export type ColorName = keyof typeof palette.light;
export type Colors = Record<ColorName, string>;

export const PALETTE: Record<'light' | 'dark', Colors> = palette;

export const SHADOWS = {
  card: { boxShadow: '0 1px 4px rgba(17, 24, 39, 0.10)' },
  floating: { boxShadow: '0 2px 14px rgba(17, 24, 39, 0.18)' },
};

export const TAB_BAR = { height: 70, margin: 16 };

/** On a tablet or a desktop, content keeps to a column of this width. */
export const COLUMN_WIDTH = 640;
