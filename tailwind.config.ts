import { join } from 'node:path';
import nativewindPreset from 'nativewind/preset';
import type { Config } from 'tailwindcss';
import { FONT_FAMILIES, PALETTES, RADII, TYPE_SCALE } from './src/lib/theme';

function mapValues<Value, Result>(
  record: Record<string, Value>,
  convert: (value: Value, key: string) => Result,
): Record<string, Result> {
  return Object.fromEntries(Object.entries(record).map(([key, value]) => [key, convert(value, key)]));
}

export default {
  content: [join(__dirname, 'src/**/*.tsx')],
  presets: [nativewindPreset],
  darkMode: 'class',
  // Each weight is its own font family, so font-bold selects a family and no synthetic weight.
  // The preflight styles would override React Native's own.
  corePlugins: { fontWeight: false, preflight: false },
  theme: {
    // ThemeScope defines the variables.
    colors: mapValues(PALETTES.light, (_, token) => `rgb(var(--color-${token}) / <alpha-value>)`),
    fontFamily: FONT_FAMILIES,
    fontSize: mapValues(TYPE_SCALE, ([size, lineHeight]): [string, string] => [
      `${size}px`,
      `${lineHeight}px`,
    ]),
    extend: { borderRadius: mapValues(RADII, (radius) => `${radius}px`) },
  },
} satisfies Config;
