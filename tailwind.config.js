const colors = require('./src/lib/theme/colors.json');

// NativeWind's rem is 14 on a phone and 16 in a browser, so every size is given in pixels.
const SPACING_STEPS = [
  0, 0.5, 1, 1.5, 2, 2.5, 3, 3.5, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14, 16, 18, 20, 24, 28, 32, 36,
  40, 44, 48, 52, 56, 60, 64, 72, 80, 96,
];

/** @type {import('tailwindcss').Config} */
module.exports = {
  // Absolute, because the dev project loads this config from its own directory.
  content: ['app', 'src', 'dev']
    .map((directory) => `${__dirname}/${directory}/**/*.tsx`)
    .concat(`!${__dirname}/dev/node_modules/**`),
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    // ThemeProvider sets these variables for the current scheme.
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(
        Object.keys(colors.light).map((name) => [name, `var(--color-${name})`]),
      ),
    },
    spacing: {
      px: '1px',
      ...Object.fromEntries(SPACING_STEPS.map((step) => [step, `${step * 4}px`])),
    },
    borderRadius: {
      none: '0px',
      sm: '4px',
      md: '8px',
      lg: '12px',
      xl: '16px',
      card: '20px',
      sheet: '28px',
      full: '9999px',
    },
    fontSize: {
      hero: ['36px', '42px'],
      title: ['30px', '36px'],
      subtitle: ['24px', '30px'],
      section: ['20px', '26px'],
      lead: ['17px', '24px'],
      row: ['16px', '21px'],
      body: ['15px', '20px'],
      label: ['14px', '18px'],
      detail: ['13px', '18px'],
      caption: ['12px', '16px'],
    },
    extend: {
      fontFamily: { display: ['Fraunces_600SemiBold'] },
      letterSpacing: { overline: '0.5px' },
    },
  },
};
