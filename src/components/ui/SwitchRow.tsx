import type { ReactNode } from 'react';
import { View } from 'react-native';
import { mergeClassNames } from '@/lib/mergeClassNames';
import { ListRow, type ListRowProps } from './ListRow';

interface Props extends Pick<ListRowProps, 'title' | 'caption' | 'leading'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, which gives it one label and a large touch target. */
export function SwitchRow({ isOn, onChange, ...rowProps }: Props): ReactNode {
  const trackClassName = isOn ? 'items-end bg-primary' : 'items-start bg-muted/60';
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View className={mergeClassNames('w-12 rounded-full p-[3px]', trackClassName)}>
          <View className="h-[22px] w-[22px] rounded-full bg-onPrimary" />
        </View>
      }
      {...rowProps}
    />
  );
}
