import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, type ChipProps } from './Chip';
import { SelectSheet, type SelectionProps } from './SelectSheet';

type SelectChipProps<Value extends string> = SelectionProps<Value> &
  Omit<ChipProps, 'isSelected' | 'onPress'>;

/** A chip that opens a list of options. */
export function SelectChip<Value extends string>({
  label,
  icon,
  trailingIcon = 'chevron-down',
  maxWidth,
  isDense,
  ...selectionProps
}: SelectChipProps<Value>): ReactNode {
  const anchorRef = useRef<View>(null);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View ref={anchorRef} collapsable={false} style={styles.anchor}>
      <Chip
        label={label}
        icon={icon}
        trailingIcon={trailingIcon}
        maxWidth={maxWidth}
        isDense={isDense}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SelectSheet {...selectionProps} anchorRef={anchorRef} onClose={() => setIsOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: { flexDirection: 'row', maxWidth: '100%' },
});
