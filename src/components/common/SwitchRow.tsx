import type { ReactNode } from 'react';
import { Switch } from 'react-native-paper';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  disabled?: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({
  label,
  description,
  value,
  disabled,
  onChange,
}: SwitchRowProps): ReactNode {
  return (
    <ListRow
      title={label}
      subtitle={description}
      control={
        <Switch aria-label={label} value={value} disabled={disabled} onValueChange={onChange} />
      }
    />
  );
}
