import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InitialsTile } from '@/components/ui/InitialsTile';
import { SearchInput } from '@/components/ui/SearchInput';
import { SelectField, type SelectOption } from '@/components/ui/SelectField';
import { TextField } from '@/components/ui/TextField';
import type { AllocationFormValues } from '@/domain/allocationForm';
import { getOfferingIndex, type Offering } from '@/domain/offering';
import { sortOfferingsForPicker } from '@/domain/offeringStage';
import { searchOfferings } from '@/domain/searchOfferings';
import { useToday } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';
import { useOfferings } from '@/hooks/useStores';

type Stock = AllocationFormValues['stock'];

interface StockOption extends SelectOption {
  /** Absent on the option that switches to a free-text name. */
  offering?: Offering;
}

interface Props {
  value: Stock;
  onChange: (value: Stock) => void;
  error: string | undefined;
  opensOnMount: boolean;
}

export function StockField({ value, onChange, error, opensOnMount }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const offerings = useOfferings();
  const today = useToday();
  const [query, setQuery] = useState('');
  const [hasChosenFreeText, setHasChosenFreeText] = useState(false);
  const sortedOfferings = useMemo(() => sortOfferingsForPicker(offerings, today), [offerings, today]);

  const options = useMemo((): StockOption[] => {
    const offeringOptions = searchOfferings(sortedOfferings, query).map((offering) => ({
      value: offering.id,
      label: offering.name,
      badge: offering.status === 'withdrawn' ? t('status.withdrawn') : undefined,
      offering,
    }));
    const name = query.trim();
    return [
      ...offeringOptions,
      { value: 'freeText', label: name ? t('allocation.useName', { name }) : t('allocation.freeText') },
    ];
  }, [sortedOfferings, query, t]);

  const isFreeText = value.offeringId === null && (hasChosenFreeText || value.nameText !== '');
  const selectedOffering = getOfferingIndex(offerings).get(value.offeringId);

  function getSelectedOption(): SelectOption | undefined {
    if (isFreeText) return { value: 'selectedFreeText', label: t('allocation.freeText') };
    if (value.offeringId === null) return undefined;
    const badge = selectedOffering?.status === 'withdrawn' ? t('status.withdrawn') : undefined;
    return { value: value.offeringId, label: selectedOffering?.name ?? value.nameText, badge };
  }

  function changeFreeText(nameText: string): void {
    setHasChosenFreeText(true);
    onChange({ offeringId: null, nameText });
  }

  function selectOption({ offering }: StockOption): void {
    if (offering) onChange({ offeringId: offering.id, nameText: offering.name });
    else changeFreeText(query.trim() || (isFreeText ? value.nameText : ''));
  }

  return (
    <>
      <SelectField
        label={t('allocation.offering')}
        placeholder={t('allocation.offeringPlaceholder')}
        error={isFreeText ? undefined : error}
        options={options}
        selectedOption={getSelectedOption()}
        onSelect={selectOption}
        getCaption={({ offering }) =>
          offering && t('allocation.subscriptionEnd', { date: formatDate(offering.subEnd, 'shortWithYear') })
        }
        leading={selectedOffering && <InitialsTile name={selectedOffering.name} size="small" />}
        searchInput={
          <SearchInput placeholder={t('allocation.searchPlaceholder')} value={query} onChange={setQuery} />
        }
        onClose={() => setQuery('')}
        opensOnMount={opensOnMount}
      />
      {isFreeText && (
        <TextField
          label={t('allocation.name')}
          value={value.nameText}
          onChangeText={changeFreeText}
          error={error}
        />
      )}
    </>
  );
}
