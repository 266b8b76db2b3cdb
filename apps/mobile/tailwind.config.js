const { PALETTE } = require('../../packages/core/src/palette');

const mapEntries = (object, change) => Object.fromEntries(Object.entries(object).map(change));
const variables = (colors) => mapEntries(colors, ([role, value]) => [`--${role}`, value]);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./app/**/*.tsx', './components/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'media',
  theme: {
    colors: {
      transparent: 'transparent',
      scrim: 'rgba(0, 0, 0, 0.6)',
      ...mapEntries(PALETTE.light, ([role]) => [role, `var(--${role})`]),
    },
    // Only text is in rem, so a browser's text size acts like a phone's: words grow and gaps stay.
    spacing: mapEntries(require('tailwindcss/defaultTheme').spacing, ([step, size]) => [
      step,
      size.endsWith('rem') ? `${parseFloat(size) * 16}px` : size,
    ]),
    fontSize: {
      xs: ['0.875rem', '1.25rem'],
      sm: ['1rem', '1.375rem'],
      base: ['1.125rem', '1.625rem'],
      lg: ['1.25rem', '1.625rem'],
      xl: ['1.375rem', '1.75rem'],
      '2xl': ['1.75rem', '2.125rem'],
      '3xl': ['2.25rem', '2.625rem'],
    },
    fontFamily: { regular: 'AtkinsonHyperlegible_400Regular', strong: 'AtkinsonHyperlegible_700Bold' },
    borderRadius: { none: '0', sm: '6px', md: '8px', lg: '10px', xl: '24px', full: '9999px' },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': variables(PALETTE.light),
        '@media (prefers-color-scheme: dark)': { ':root': variables(PALETTE.dark) },
      }),
  ],
};
