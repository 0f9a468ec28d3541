import type { ReactNode } from 'react';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';

interface DetailRowProps {
  icon: IconName;
  label: string;
  value: string;
  onPress?(): void;
}

/** One fact about a record: its value, over its label. */
export function DetailRow({ icon, label, value, onPress }: DetailRowProps): ReactNode {
  return (
    <ListRow leading={<IconTile icon={icon} />} title={value} subtitle={label} onPress={onPress} />
  );
}
