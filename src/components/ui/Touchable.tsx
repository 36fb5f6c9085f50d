import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { mergeClassNames } from '@/lib/mergeClassNames';

/** A touch target at least 44 px high that dims while pressed. */
export function Touchable({ className, ...pressableProps }: PressableProps): ReactNode {
  return (
    <Pressable
      role="button"
      className={mergeClassNames('min-h-11 active:opacity-60', className)}
      {...pressableProps}
    />
  );
}
