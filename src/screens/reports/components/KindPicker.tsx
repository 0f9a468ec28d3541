import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/common/Icon';
import { SegmentedControl } from '../../../components/common/SegmentedControl';
import { SelectSheet } from '../../../components/common/SelectSheet';
import { Text } from '../../../components/common/Text';
import { InputFrame } from '../../../components/common/TextInput';
import { Touchable } from '../../../components/common/Touchable';
import { RADIUS } from '../../../constants/dimensions';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import type { ReportKind } from '../../../services/reports';
import { buildOptions } from '../../../utils/options';

interface KindPickerProps {
  kinds: readonly ReportKind[];
  kind: ReportKind;
  onChange(kind: ReportKind): void;
}

/** Tabs on wide screens, and a menu on phones, where half of the tabs would be out of view. */
export function KindPicker({ kinds, kind, onChange }: KindPickerProps): ReactNode {
  const { t } = useTranslation();
  const isCompact = useLayoutSize() === 'compact';
  const [isOpen, setIsOpen] = useState(false);
  const label = t('reports.kindLabel');
  const options = buildOptions(kinds, value => t(`reports.kinds.${value}`));
  if (!isCompact)
    return <SegmentedControl label={label} options={options} value={kind} onChange={onChange} />;

  const kindName = t(`reports.kinds.${kind}`);
  return (
    <View style={styles.container}>
      <InputFrame>
        <Touchable
          aria-label={`${label}, ${kindName}`}
          style={styles.button}
          onPress={() => setIsOpen(true)}
        >
          <Text variant="bodyStrong">{kindName}</Text>
          <Icon name="chevron-down" />
        </Touchable>
      </InputFrame>
      {isOpen && (
        <SelectSheet
          title={label}
          options={options}
          value={kind}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: '100%' },
  button: {
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'space-between',
    padding: 13,
    borderRadius: RADIUS.control,
  },
});
