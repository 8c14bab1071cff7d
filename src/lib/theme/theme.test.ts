import { PALETTE } from './palette';
import { type ColorToken, THEMES } from './theme';

const MIN_TEXT_CONTRAST = 4.5;

/** WCAG 2 relative luminance of a `#RRGGBB` color. */
function getLuminance(color: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(color.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function getContrast(text: string, background: string): number {
  const ratio = (getLuminance(text) + 0.05) / (getLuminance(background) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

const TEXT_ON_BACKGROUND: [ColorToken, ColorToken][] = [
  ['muted', 'background'],
  ['muted', 'card'],
  ['muted', 'fill'],
  ['foreground', 'raised'],
  ['primary', 'background'],
  ['primary', 'primary-tint'],
  ['on-primary', 'primary'],
  ['warning', 'warning-tint'],
  ['danger', 'background'],
  ['danger', 'danger-tint'],
  ['card', 'now'],
];

describe.each(Object.values(THEMES))('the $scheme theme', ({ colors, getAccent }) => {
  test.each(TEXT_ON_BACKGROUND)('%s text is readable on %s', (text, background) => {
    expect(getContrast(colors[text], colors[background])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(PALETTE)('a $name chip is readable', ({ light: storedColor }) => {
    const { text, tint } = getAccent(storedColor);

    expect(getContrast(text, tint)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(PALETTE)('the initial on a $name avatar is readable', ({ light: storedColor }) => {
    expect(getContrast(colors['on-primary'], getAccent(storedColor).solid)).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });
});

test('a stored color outside the palette resolves to Slate', () => {
  expect(THEMES.dark.getAccent('#123456').solid).toBe('#A9B0BD');
});
