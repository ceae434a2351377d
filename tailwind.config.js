const {COLORS} = require('./src/theme/tokens');

const GRID_STEP_PX = 4;
const REM_PX = 16;

// Only type is sized in rem, so the preview can scale text alone, as a phone does.
const createFontSize = (sizePx, lineHeightPx) => [
  `${sizePx / REM_PX}rem`,
  `${lineHeightPx / REM_PX}rem`,
];
const spacingSteps = Array.from({length: 161}, (_, index) => index / 2);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./App.tsx', './src/**/*.{ts,tsx}'],
  // ThemeProvider switches the color variables, so no `dark:` variant is used.
  darkMode: 'class',
  presets: [require('nativewind/preset')],
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(
        Object.keys(COLORS.light).map(token => [token, `var(--${token})`]),
      ),
    },
    spacing: {
      px: '1px',
      ...Object.fromEntries(
        spacingSteps.map(step => [step, `${step * GRID_STEP_PX}px`]),
      ),
    },
    borderRadius: {
      badge: '8px',
      control: '14px',
      button: '16px',
      card: '20px',
      sheet: '28px',
      full: '9999px',
    },
    fontSize: {
      hero: createFontSize(48, 56),
      display: createFontSize(30, 36),
      title: createFontSize(24, 30),
      heading: createFontSize(18, 24),
      body: createFontSize(16, 22),
      // With a line height, iOS draws the text of a single-line field too low.
      input: '1rem',
      secondary: createFontSize(14, 20),
      badge: createFontSize(13, 20),
    },
    // Android selects a bundled font by file name, so each weight is a family.
    fontWeight: {},
    fontFamily: {
      regular: ['PretendardStd-Regular'],
      medium: ['PretendardStd-Medium'],
      semibold: ['PretendardStd-SemiBold'],
      bold: ['PretendardStd-Bold'],
    },
  },
};
