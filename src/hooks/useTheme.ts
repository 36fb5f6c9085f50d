import { createContext, use } from 'react';
import { PALETTES, type ColorScheme, type Palette } from '@/lib/theme';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useTheme(): { colorScheme: ColorScheme; colors: Palette } {
  const colorScheme = use(ColorSchemeContext);
  return { colorScheme, colors: PALETTES[colorScheme] };
}
