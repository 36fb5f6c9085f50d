import type { ReactNode } from 'react';
import { View } from 'react-native';
import { InlineMessage } from './InlineMessage';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** Replaces the hint. */
  error?: string;
  hint?: string;
}

export function Field({ label, error, hint, children }: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <View className="gap-2">
      <Text color="secondary" className="px-1 font-semibold text-sm">
        {label}
      </Text>
      {children}
      {error !== undefined && (
        <View className="px-1">
          <InlineMessage message={error} />
        </View>
      )}
      {error === undefined && hint !== undefined && (
        <Text color="muted" className="px-1 text-sm">
          {hint}
        </Text>
      )}
    </View>
  );
}
