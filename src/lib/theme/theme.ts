import colors from './colors.json';
import { PALETTE, SLATE } from './palette';

export type Scheme = 'light' | 'dark';
export type ColorToken = keyof typeof colors.light;

/** An account or group color in one scheme. `text` is readable on `tint` and on a card. */
export type Accent = { solid: string; tint: string; text: string };

export type Theme = {
  scheme: Scheme;
  colors: Record<ColorToken, string>;
  /** Resolves a stored `Account.color` or `Group.color`. An unknown value resolves to Slate. */
  getAccent: (storedColor: string) => Accent;
};

/** The action button and a switch's thumb look the same in both schemes. */
export const BRAND_COLORS = {
  green: '#2C6A4E',
  lightGreen: '#4F9474',
  cream: '#FFFDF9',
} as const;

export const SHADOWS = {
  control: { boxShadow: '0 1px 3px rgba(29, 27, 23, 0.14)' },
  floating: { boxShadow: '0 8px 24px rgba(29, 27, 23, 0.12)' },
  action: { boxShadow: '0 8px 20px rgba(44, 106, 78, 0.35)' },
} as const;

function findPaletteEntry(storedColor: string): (typeof PALETTE)[number] {
  return PALETTE.find((entry) => entry.light === storedColor.toUpperCase()) ?? SLATE;
}

export const THEMES: Record<Scheme, Theme> = {
  light: {
    scheme: 'light',
    colors: colors.light,
    getAccent(storedColor) {
      const entry = findPaletteEntry(storedColor);
      return { solid: entry.light, tint: entry.lightTint, text: entry.lightText };
    },
  },
  dark: {
    scheme: 'dark',
    colors: colors.dark,
    getAccent(storedColor) {
      const entry = findPaletteEntry(storedColor);
      return { solid: entry.dark, tint: entry.darkTint, text: entry.dark };
    },
  },
};
