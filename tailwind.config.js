const path = require('node:path');

const { COLOR_NAMES, getColorVariable } = require('./src/tokens/colors.ts');
const { RADII, TOUCH_TARGET_SIZE } = require('./src/tokens/layout.ts');
const { FONT_FAMILIES, TYPE_SCALE } = require('./src/tokens/typography.ts');

const mapValues = (object, mapValue) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, mapValue(value)]));

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: [path.join(__dirname, 'src/components/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(COLOR_NAMES.map((name) => [name, `var(${getColorVariable(name)})`])),
    },
    fontSize: mapValues(TYPE_SCALE, (type) => [`${type.fontSize}px`, `${type.lineHeight}px`]),
    // Android needs one font family per weight, so `font-bold` selects a family, not a weight.
    fontFamily: FONT_FAMILIES,
    fontWeight: {},
    extend: {
      borderRadius: mapValues(RADII, (radius) => `${radius}px`),
      spacing: { touch: `${TOUCH_TARGET_SIZE}px` },
    },
  },
};
