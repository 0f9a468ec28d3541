import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectChip } from '../../../components/common/SelectChip';
import type { Option } from '../../../utils/options';

interface FilterChipProps {
  label: string;
  options: Option[];
  value: string | undefined;
  onChange(value: string | undefined): void;
}

/** One optional choice in a list that is too long for a FilterButton. */
export function FilterChip({ label, options, value, onChange }: FilterChipProps): ReactNode {
  const { t } = useTranslation();
  const selected = options.find(option => option.value === value);
  return (
    <SelectChip
      icon={selected && 'check'}
      label={selected?.label ?? label}
      title={label}
      options={[{ value: '', label: t('privacy.auditLog.all') }, ...options]}
      value={value ?? ''}
      onSelect={selectedValue => onChange(selectedValue || undefined)}
    />
  );
}
