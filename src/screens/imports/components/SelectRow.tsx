import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/common/ListRow';
import { SelectSheet } from '../../../components/common/SelectSheet';
import type { Option } from '../../../utils/options';

interface SelectRowProps {
  title: string;
  options: Option[];
  value?: string;
  disabled?: boolean;
  onSelect(value: string): void;
}

/** A row that shows the selected option, and opens a sheet to change it. */
export function SelectRow({ disabled, ...sheetProps }: SelectRowProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selected = sheetProps.options.find(({ value }) => value === sheetProps.value);
  return (
    <>
      <ListRow
        title={sheetProps.title}
        subtitle={selected?.label ?? t('common.choose')}
        onPress={disabled ? undefined : () => setIsOpen(true)}
      />
      {isOpen && <SelectSheet {...sheetProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}
