import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { LEAD_MINUTE_OPTIONS, type LeadMinutes } from '@/domain/settings';

interface Props {
  value: LeadMinutes[];
  onChange: (value: LeadMinutes[]) => void;
}

export function LeadTimeChips({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation();

  function toggleOption(minutes: LeadMinutes): void {
    const nextValue = value.includes(minutes)
      ? value.filter((other) => other !== minutes)
      : [...value, minutes];
    onChange(nextValue.sort((left, right) => right - left));
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      {LEAD_MINUTE_OPTIONS.map((minutes) => (
        <Chip
          key={minutes}
          label={t('allocation.leadTime', { minutes })}
          isSelected={value.includes(minutes)}
          onPress={() => toggleOption(minutes)}
        />
      ))}
    </View>
  );
}
