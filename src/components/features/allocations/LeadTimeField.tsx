import { subMinutes } from 'date-fns/subMinutes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/ui/Field';
import { getListingInstant, type Offering } from '@/domain/offering';
import type { LeadMinutes } from '@/domain/settings';
import { useCurrentMinute } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';
import { useDeviceState } from '@/hooks/useStores';
import { LeadTimeChips } from './LeadTimeChips';

interface Props {
  offering: Offering | undefined;
  value: LeadMinutes[];
  onChange: (value: LeadMinutes[]) => void;
}

export function LeadTimeField({ offering, value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useFormatter();
  const now = useCurrentMinute();
  const isPermitted = useDeviceState(({ alertPermission }) => alertPermission === 'granted');

  function describeAlerts(): string {
    if (value.length === 0) return t('allocation.alertHints.none');
    if (!isPermitted) return t('allocation.alertHints.denied');
    if (!offering) return t('allocation.alertHints.noOffering');
    if (offering.status === 'withdrawn') return t('offering.withdrawnNotice');
    const listingInstant = getListingInstant(offering);
    if (!listingInstant) return t('allocation.alertHints.noDate');
    const fireTimes = value
      .map((minutes) => subMinutes(listingInstant, minutes))
      .filter((fireAt) => fireAt > now);
    if (fireTimes.length === 0) return t('allocation.alertHints.past');
    return t('allocation.alertHints.scheduled', {
      date: formatInstant(listingInstant, 'day'),
      times: fireTimes.map((fireAt) => formatInstant(fireAt, 'time')).join(', '),
    });
  }

  return (
    <Field label={t('allocation.alerts')} hint={describeAlerts()}>
      <LeadTimeChips value={value} onChange={onChange} />
    </Field>
  );
}
