import { useState, type ReactNode } from 'react';
import type { IconName } from '../../../components/common/Icon';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import { SelectSheet } from '../../../components/common/SelectSheet';
import type { Option } from '../../../utils/options';

interface SelectRowProps<Value extends string> {
  icon: IconName;
  title: string;
  options: Option<Value>[];
  value: Value;
  onSelect(value: Value): void;
}

export function SelectRow<Value extends string>({
  icon,
  ...sheetProps
}: SelectRowProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const { title, options, value } = sheetProps;
  return (
    <>
      <ListRow
        leading={<IconTile icon={icon} />}
        title={title}
        subtitle={options.find(option => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <SelectSheet {...sheetProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}
