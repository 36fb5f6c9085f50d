import { vars } from 'nativewind';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { PALETTES, type Palette } from '@/lib/theme';

function toRgbChannels(hexColor: string): string {
  return [1, 3, 5].map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16)).join(' ');
}

function createVariableStyle(palette: Palette): Record<string, string> {
  return vars(
    Object.fromEntries(
      Object.entries(palette).map(([token, color]) => [`--color-${token}`, toRgbChannels(color)]),
    ),
  );
}

const VARIABLE_STYLES = {
  light: createVariableStyle(PALETTES.light),
  dark: createVariableStyle(PALETTES.dark),
};

/** Defines the colour variables that Tailwind classes read. The content of a modal needs its own. */
export function ThemeScope({ className, children }: { className: string; children: ReactNode }): ReactNode {
  const { colorScheme } = useTheme();
  return (
    <View className={className} style={VARIABLE_STYLES[colorScheme]}>
      {children}
    </View>
  );
}
