import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../hooks/useAppTheme';
import type { Option } from '../../utils/options';
import { DetailsText } from './DetailsText';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface OptionRowProps {
  option: Option;
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress(): void;
}

const ICONS = {
  radio: { selected: 'radiobox-marked', unselected: 'radiobox-blank' },
  checkbox: { selected: 'checkbox-marked', unselected: 'checkbox-blank-outline' },
} as const;

export function OptionRow({ option, role, isSelected, onPress }: OptionRowProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      style={[styles.row, { backgroundColor: colors.surface }]}
      onPress={onPress}
    >
      <Icon
        name={isSelected ? ICONS[role].selected : ICONS[role].unselected}
        color={isSelected ? 'onSurface' : 'outline'}
      />
      <View style={styles.text}>
        <Text variant={isSelected ? 'bodyStrong' : 'body'}>{option.label}</Text>
        {option.description ? <DetailsText>{option.description}</DetailsText> : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: 8,
  },
  text: { flex: 1 },
});
