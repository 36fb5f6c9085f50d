import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchInput } from '@/components/ui/SearchInput';
import { SelectField, type SelectOption } from '@/components/ui/SelectField';
import { TextField } from '@/components/ui/TextField';
import { KNOWN_BROKERAGES, toCanonicalBrokerage } from '@/domain/brokerages';
import type { Offering } from '@/domain/offering';

const OTHER_VALUE = 'other';

interface Props {
  offering: Offering | undefined;
  value: string;
  onChange: (value: string) => void;
  error: string | undefined;
}

export function BrokerageField({ offering, value, onChange, error }: Props): ReactNode {
  const { t } = useTranslation();
  const [hasChosenOther, setHasChosenOther] = useState(false);
  const [query, setQuery] = useState('');

  const options = useMemo((): SelectOption[] => {
    const underwriters = offering?.brokerages ?? [];
    const brokerageOptions = [...new Set([...underwriters, ...KNOWN_BROKERAGES])].map((name) => ({
      value: name,
      label: name,
      badge: underwriters.includes(name) ? t('allocation.underwriter') : undefined,
    }));
    return [...brokerageOptions, { value: OTHER_VALUE, label: t('allocation.otherBrokerage') }];
  }, [offering, t]);

  const isOther = hasChosenOther || (value !== '' && !options.some((option) => option.value === value));

  const searchKey = toCanonicalBrokerage(query).toLowerCase();
  const matchingOptions = options.filter(
    (option) => option.value === OTHER_VALUE || option.label.toLowerCase().includes(searchKey),
  );

  function selectOption(option: SelectOption): void {
    setHasChosenOther(option.value === OTHER_VALUE);
    onChange(option.value === OTHER_VALUE ? query.trim() : option.value);
  }

  function changeOtherName(name: string): void {
    setHasChosenOther(true);
    onChange(name);
  }

  return (
    <>
      <SelectField
        label={t('allocation.brokerage')}
        placeholder={t('allocation.brokeragePlaceholder')}
        error={isOther ? undefined : error}
        options={matchingOptions}
        selectedOption={options.find((option) => option.value === (isOther ? OTHER_VALUE : value))}
        onSelect={selectOption}
        searchInput={
          <SearchInput
            placeholder={t('allocation.brokerageSearchPlaceholder')}
            value={query}
            onChange={setQuery}
          />
        }
        onClose={() => setQuery('')}
      />
      {isOther && (
        <TextField
          label={t('allocation.brokerageName')}
          value={value}
          onChangeText={changeOtherName}
          error={error}
        />
      )}
    </>
  );
}
