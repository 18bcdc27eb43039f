const { lightColors } = require('./src/theme/colors');
const { fontFamilies } = require('./src/theme/typography');

// Each colour class reads a variable, which ThemeScope sets for the light or the dark scheme.
const colorVariables = Object.fromEntries(
  Object.keys(lightColors).map((token) => [token, `var(--color-${token})`]),
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}', './dev/**/*.tsx'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // On a phone each weight is its own family, so font-bold selects a family and not a weight.
  corePlugins: { fontWeight: false },
  theme: {
    colors: { transparent: 'transparent', ...colorVariables },
    fontFamily: fontFamilies,
    fontSize: {
      display: ['32px', '38px'],
      title: ['24px', '30px'],
      heading: ['18px', '24px'],
      subheading: ['16px', '22px'],
      body: ['15px', '22px'],
      caption: ['13px', '18px'],
      micro: ['12px', '16px'],
    },
    extend: {
      borderRadius: { control: '12px', card: '16px', sheet: '24px' },
    },
  },
};
