/** Account and group colors. The `light` value is the one stored in SQLite and on the server. */
export const PALETTE = [
  { name: 'Blue', light: '#3B6FB6', dark: '#7FA9E6' },
  { name: 'Purple', light: '#96559F', dark: '#C995D1' },
  { name: 'Teal', light: '#1F7A7A', dark: '#63BFBF' },
  { name: 'Orange', light: '#B5561F', dark: '#EB9C68' },
  { name: 'Pink', light: '#B2466F', dark: '#E88CB0' },
  { name: 'Green', light: '#2C6A4E', dark: '#7DBB9A' },
  { name: 'Gold', light: '#85690F', dark: '#D9BC5C' },
  { name: 'Slate', light: '#5C6370', dark: '#A9B0BD' },
] as const;

/** Returns the first palette color that is not in `usedColors`, or the first one when all are. */
export function getNextUnusedColor(usedColors: readonly string[]): string {
  return (PALETTE.find((color) => !usedColors.includes(color.light)) ?? PALETTE[0]).light;
}
