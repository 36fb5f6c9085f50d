import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HolderSheet } from '@/components/features/settings/HolderSheet';
import { Chip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { usePersonalData } from '@/hooks/useStores';

interface Props {
  value: string | null | undefined;
  onChange: (holderId: string | null) => void;
  maskedAccount: string | null | undefined;
}

export function HolderField({ value, onChange, maskedAccount }: Props): ReactNode {
  const { t } = useTranslation();
  const holders = usePersonalData((data) => data.holders);
  const [isAddingHolder, setIsAddingHolder] = useState(false);

  return (
    <Field
      label={t('holders.field')}
      error={value === undefined ? t('validation.holderRequired') : undefined}
      hint={maskedAccount ? t('holders.account', { maskedAccount }) : undefined}
    >
      <View className="flex-row flex-wrap gap-2">
        {[{ id: null, name: t('holders.self') }, ...holders].map(({ id, name }) => (
          <Chip key={id} role="radio" label={name} isSelected={id === value} onPress={() => onChange(id)} />
        ))}
        <Chip role="button" icon={Plus} label={t('holders.add')} onPress={() => setIsAddingHolder(true)} />
      </View>
      {isAddingHolder && <HolderSheet onSaved={onChange} onClose={() => setIsAddingHolder(false)} />}
    </Field>
  );
}
