import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { withOpacity, type ColorToken } from '@/lib/theme';

export function TintedView({
  color,
  ...viewProps
}: Omit<ViewProps, 'style'> & { color: ColorToken }): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = color === 'secondary' ? colors.inset : withOpacity(colors[color], 0.1);
  return <View style={{ backgroundColor }} {...viewProps} />;
}
