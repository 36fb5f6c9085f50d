import type { ReactNode } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import { mergeClassNames } from '@/lib/mergeClassNames';

export const CONTENT_CLASS_NAME = 'grow gap-3 px-4 pb-6';

export function ScrollContent({ contentContainerClassName, ...scrollViewProps }: ScrollViewProps): ReactNode {
  return (
    <ScrollView
      // Lets a hardware keyboard scroll a page that has no controls.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName={mergeClassNames(CONTENT_CLASS_NAME, contentContainerClassName)}
      {...scrollViewProps}
    />
  );
}
