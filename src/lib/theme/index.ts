export { type Accent, BRAND_COLORS, type ColorToken, SHADOWS } from './theme';
export { ThemeProvider, useTheme } from './ThemeProvider';
export { useDisplayFont } from './useDisplayFont';
