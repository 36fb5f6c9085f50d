import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { BottomSheet } from './BottomSheet';
import { RowCard } from './Card';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

interface Props<Value> {
  title: string;
  options: { value: Value; label: string }[];
  value: Value;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

export function OptionSheet<Value extends string>({
  title,
  options,
  value,
  onSelect,
  onClose,
}: Props<Value>): ReactNode {
  return (
    <BottomSheet title={title} onClose={onClose}>
      <RowCard role="radiogroup" aria-label={title}>
        {options.map((option) => (
          <ListRow
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            trailing={option.value === value && <Icon icon={Check} color="accent" />}
            onPress={() => {
              onClose();
              onSelect(option.value);
            }}
            className="min-h-14"
          />
        ))}
      </RowCard>
    </BottomSheet>
  );
}
