import type { ReactNode } from 'react';
import { sumBy } from '@/domain/collections';
import { mergeClassNames } from '@/lib/mergeClassNames';
import { Text } from './Text';
import { TintedView } from './TintedView';

const TILE_COLORS = ['accent', 'success', 'info', 'warning'] as const;

const SIZES = {
  small: { tileClassName: 'h-7 w-7 rounded-lg', textClassName: 'text-sm', letterCount: 1 },
  medium: { tileClassName: 'h-11 w-11 rounded-tile', textClassName: 'text-base', letterCount: 2 },
  large: { tileClassName: 'h-[52px] w-[52px] rounded-control', textClassName: 'text-lg', letterCount: 2 },
};

/** The colour depends only on the name, so a stock looks the same on every screen. */
export function InitialsTile({
  name,
  size = 'medium',
}: {
  name: string;
  size?: keyof typeof SIZES;
}): ReactNode {
  const { tileClassName, textClassName, letterCount } = SIZES[size];
  const letters = [...name.replace(/\s/g, '')];
  const colorIndex = sumBy(letters, (letter) => letter.charCodeAt(0) % 29) % TILE_COLORS.length;
  const color = TILE_COLORS[colorIndex] ?? 'accent';
  return (
    <TintedView
      aria-hidden
      color={color}
      className={mergeClassNames('items-center justify-center', tileClassName)}
    >
      <Text color={color} allowFontScaling={false} className={mergeClassNames('font-bold', textClassName)}>
        {letters.slice(0, letterCount).join('')}
      </Text>
    </TintedView>
  );
}
