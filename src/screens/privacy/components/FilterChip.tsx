import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/common/Chip';
import { SelectSheet } from '../../../components/common/SelectSheet';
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
  const [isOpen, setIsOpen] = useState(false);
  const selected = options.find(option => option.value === value);
  return (
    <>
      <Chip
        icon={selected && 'check'}
        trailingIcon="chevron-down"
        label={selected?.label ?? label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SelectSheet
          title={label}
          options={[{ value: '', label: t('privacy.auditLog.all') }, ...options]}
          value={value ?? ''}
          onSelect={selectedValue => onChange(selectedValue || undefined)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
