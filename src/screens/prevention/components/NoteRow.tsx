import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../../components/common/Icon';
import { IconTile } from '../../../components/common/IconTile';
import { Text } from '../../../components/common/Text';

/** A titled paragraph in a CardList. */
export function NoteRow({
  icon,
  label,
  text,
}: {
  icon: IconName;
  label: string;
  text: string;
}): ReactNode {
  return (
    <View style={styles.row}>
      <IconTile icon={icon} />
      <View style={styles.text}>
        <Text variant="secondaryStrong" color="onSurfaceVariant">
          {label}
        </Text>
        <Text selectable>{text}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12, paddingHorizontal: 14, paddingVertical: 12 },
  text: { flex: 1 },
});
