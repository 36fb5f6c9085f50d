import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps, type TextStyle } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { mergeClassNames } from '@/lib/mergeClassNames';
import type { ColorToken } from '@/lib/theme';

export const MAX_FONT_SCALE = 1.5;

const TABULAR_FIGURES: TextStyle['fontVariant'] = ['tabular-nums'];

interface Props extends Omit<TextProps, 'style'> {
  color?: ColorToken;
  /** Gives every digit the same width, for amounts. */
  isTabular?: boolean;
}

export function Text({ color = 'foreground', isTabular, className, ...textProps }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={mergeClassNames('font-normal text-base', className)}
      style={{ color: colors[color], fontVariant: isTabular ? TABULAR_FIGURES : undefined }}
      {...textProps}
    />
  );
}
