import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/dimensions';
import { useAppTheme } from '../../hooks/useAppTheme';
import type { Option } from '../../utils/options';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange(value: Value): void;
  isFullWidth?: boolean;
}

/** Switches between views. It scrolls sideways when its segments do not fit. */
export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  isFullWidth,
}: SegmentedControlProps<Value>): ReactNode {
  const { colors } = useAppTheme();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={isFullWidth && styles.fullWidth}
    >
      <View
        role="tablist"
        aria-label={label}
        style={[styles.track, { backgroundColor: colors.surfaceVariant }]}
      >
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="tab"
              aria-selected={isSelected}
              hitSlop={4}
              onPress={() => onChange(option.value)}
              style={[
                styles.segment,
                isFullWidth && styles.stretchedSegment,
                isSelected && [styles.selected, { backgroundColor: colors.surfaceRaised }],
              ]}
            >
              <Text variant="secondaryStrong" color={isSelected ? 'onSurface' : 'onSurfaceVariant'}>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0, maxWidth: '100%' },
  fullWidth: { flexGrow: 1 },
  track: { flexGrow: 1, flexDirection: 'row', padding: 3, borderRadius: RADIUS.control },
  segment: {
    flexGrow: 1,
    minHeight: 38,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: 9,
  },
  stretchedSegment: { paddingHorizontal: 6 },
  selected: { boxShadow: '0 1px 2px rgba(0, 0, 0, 0.16)' },
});
