import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { shiftMonth } from '@/domain/kst';
import { IconButton } from './IconButton';

interface Props {
  /** `yyyy-MM` */
  month: string;
  onChange: (month: string) => void;
}

export function MonthStepper({ month, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <IconButton
        icon={ChevronLeft}
        color="secondary"
        label={t('actions.previousMonth')}
        onPress={() => onChange(shiftMonth(month, -1))}
      />
      <IconButton
        icon={ChevronRight}
        color="secondary"
        label={t('actions.nextMonth')}
        onPress={() => onChange(shiftMonth(month, 1))}
      />
    </>
  );
}
