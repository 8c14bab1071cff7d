export const SLATE = {
  name: 'Slate',
  light: '#5C6370',
  dark: '#A9B0BD',
  lightTint: '#E7E6E4',
  darkTint: '#383734',
  lightText: '#5C6370',
} as const;

/**
 * Account and group colors. The `light` value is the one stored in SQLite and on the server.
 * `lightText` is darkened to keep a contrast of 4.5:1 on `lightTint`.
 */
export const PALETTE = [
  {
    name: 'Blue',
    light: '#3B6FB6',
    dark: '#7FA9E6',
    lightTint: '#E2E8EF',
    darkTint: '#31363B',
    lightText: '#3666A7',
  },
  {
    name: 'Purple',
    light: '#96559F',
    dark: '#C995D1',
    lightTint: '#EFE4EC',
    darkTint: '#3E3237',
    lightText: '#8A4E92',
  },
  {
    name: 'Teal',
    light: '#1F7A7A',
    dark: '#63BFBF',
    lightTint: '#DDE9E6',
    darkTint: '#2C3934',
    lightText: '#1C6E6E',
  },
  {
    name: 'Orange',
    light: '#B5561F',
    dark: '#EB9C68',
    lightTint: '#F4E4D8',
    darkTint: '#433326',
    lightText: '#9F4C1B',
  },
  {
    name: 'Pink',
    light: '#B2466F',
    dark: '#E88CB0',
    lightTint: '#F3E2E4',
    darkTint: '#433132',
    lightText: '#A44066',
  },
  {
    name: 'Green',
    light: '#2C6A4E',
    dark: '#7DBB9A',
    lightTint: '#E3EDE4',
    darkTint: '#1F3128',
    lightText: '#2C6A4E',
  },
  {
    name: 'Gold',
    light: '#85690F',
    dark: '#D9BC5C',
    lightTint: '#EDE7D6',
    darkTint: '#403924',
    lightText: '#7A610E',
  },
  SLATE,
] as const;

/** Returns the first palette color that is not in `usedColors`, or the first one when all are. */
export function getNextUnusedColor(usedColors: readonly string[]): string {
  return (PALETTE.find((color) => !usedColors.includes(color.light)) ?? PALETTE[0]).light;
}
