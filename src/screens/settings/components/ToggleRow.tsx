import type { ReactNode } from 'react';
import { Switch } from 'react-native-paper';
import type { IconName } from '../../../components/common/Icon';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';

interface ToggleRowProps {
  icon: IconName;
  label: string;
  description: string;
  value: boolean;
  disabled?: boolean;
  onChange(value: boolean): void;
}

export function ToggleRow({
  icon,
  label,
  description,
  onChange,
  ...switchProps
}: ToggleRowProps): ReactNode {
  return (
    <ListRow
      leading={<IconTile icon={icon} />}
      title={label}
      subtitle={description}
      control={<Switch {...switchProps} aria-label={label} onValueChange={onChange} />}
    />
  );
}
