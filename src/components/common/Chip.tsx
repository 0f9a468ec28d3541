import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/dimensions';
import { useAppTheme } from '../../hooks/useAppTheme';
import type { Option } from '../../utils/options';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ChipProps {
  label: string;
  onPress(): void;
  /** Makes the chip a checkbox. Without it the chip is a button. */
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  /** Truncates a longer label, which otherwise wraps. */
  maxWidth?: number;
  /** Uses smaller text, so that two lines fit within `maxWidth`. */
  isDense?: boolean;
}

export function Chip({
  label,
  onPress,
  isSelected,
  icon,
  trailingIcon,
  maxWidth,
  isDense,
}: ChipProps): ReactNode {
  const { colors } = useAppTheme();
  const contentColor = isSelected ? 'surface' : 'onSurface';
  const maxLineCount = isDense ? 2 : 1;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={isSelected}
      hitSlop={4}
      onPress={onPress}
      style={[
        styles.chip,
        trailingIcon && styles.withTrailingIcon,
        maxWidth !== undefined && { maxWidth },
        isSelected
          ? { backgroundColor: colors.onSurface, borderColor: colors.onSurface }
          : { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
      ]}
    >
      {icon && <Icon name={icon} size={18} color={contentColor} />}
      <Text
        variant={isDense ? 'caption' : 'secondaryMedium'}
        color={contentColor}
        numberOfLines={maxWidth === undefined ? undefined : maxLineCount}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={contentColor} />}
    </Touchable>
  );
}

interface ChipGroupProps<Value extends string> {
  label: string;
  options: Option<Value>[];
  selectedValues: readonly (string | undefined)[];
  onPress(value: Value): void;
}

export function ChipGroup<Value extends string>({
  label,
  options,
  selectedValues,
  onPress,
}: ChipGroupProps<Value>): ReactNode {
  return (
    <View role="group" aria-label={label} style={styles.group}>
      {options.map(option => (
        <Chip
          key={option.value}
          label={option.label}
          isSelected={selectedValues.includes(option.value)}
          onPress={() => onPress(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '100%',
    minHeight: 40,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: RADIUS.capsule,
  },
  withTrailingIcon: { paddingRight: 8 },
  label: { flexShrink: 1 },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
