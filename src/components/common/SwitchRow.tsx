import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Switch } from 'react-native-paper';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  icon?: IconName;
  label: string;
  description?: string;
  value: boolean;
  disabled?: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({
  icon,
  label,
  description,
  value,
  disabled,
  onChange,
}: SwitchRowProps): ReactNode {
  return (
    <ListRow
      leading={icon && <IconTile icon={icon} />}
      title={label}
      subtitle={description}
      control={
        <Switch
          aria-label={label}
          value={value}
          disabled={disabled}
          style={styles.switch}
          onValueChange={onChange}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  switch: { marginRight: 4 },
});
