const {spacing} = require('tailwindcss/defaultTheme');
const palettes = require('./src/themes/palettes.json');
const wordWidths = require('./src/themes/wordWidths.json');

const mapKeys = (object, valueOf) =>
  Object.fromEntries(Object.keys(object).map(key => [key, valueOf(key)]));

module.exports = {
  content: {relative: true, files: ['./src/**/*.{ts,tsx}', './web/*.tsx']},
  presets: [require('nativewind/preset')],
  theme: {
    // <Surface> sets these variables from the light or the dark palette.
    colors: {
      transparent: 'transparent',
      ...mapKeys(palettes.light.colors, role => `var(--${role})`),
    },
    // Space is in pixels and type in rem, so large text does not widen the margins too.
    spacing: mapKeys(spacing, step =>
      step === 'px' ? '1px' : `${step * 4}px`,
    ),
    fontSize: Object.fromEntries(
      [12, 14, 16, 17, 21, 24, 40].map(px => [px, `${px / 16}rem`]),
    ),
    fontFamily: {
      rubik: 'Rubik-Regular',
      'rubik-medium': 'Rubik-Medium',
      'rubik-semibold': 'Rubik-SemiBold',
    },
    extend: {
      // Room for words, which <Surface> widens with the text size so that rows wrap. On phones `rem` would not grow.
      flexBasis: Object.fromEntries(
        wordWidths.map(px => [`words-${px}`, `var(--words-${px})`]),
      ),
      borderRadius: {
        control: '14px',
        card: '17px',
        main: '20px',
        dialog: '24px',
      },
    },
  },
};
