import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/common/Card';
import { Icon } from '../../../components/common/Icon';
import { Text } from '../../../components/common/Text';
import { Touchable } from '../../../components/common/Touchable';
import { RADIUS, TOUCH_TARGET } from '../../../constants/dimensions';
import { useAppTheme } from '../../../hooks/useAppTheme';

const LABELS_PER_SHEET = 14;

interface SheetPreviewProps {
  firstIndex: number;
  onChange(firstIndex: number): void;
}

/** Chooses the first unused label of a sheet. */
export function SheetPreview({ firstIndex, onChange }: SheetPreviewProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <Card role="radiogroup" aria-label={t('labels.sheet.firstLabel')} style={styles.sheet}>
      {Array.from({ length: LABELS_PER_SHEET }, (_, index) => {
        const isFirst = index === firstIndex;
        const contentColor = isFirst ? 'surface' : 'onSurfaceVariant';
        const backgroundColor = isFirst ? colors.onSurface : colors.surfaceVariant;
        return (
          <View key={index} style={styles.cell}>
            <Touchable
              role="radio"
              aria-checked={isFirst}
              style={[
                styles.label,
                index < firstIndex
                  ? [styles.used, { borderColor: colors.outline }]
                  : { backgroundColor },
              ]}
              onPress={() => onChange(index)}
            >
              {index >= firstIndex && <Icon name="qrcode" size={26} color={contentColor} />}
              <Text variant="secondaryStrong" color={contentColor}>
                {index + 1}
              </Text>
            </Touchable>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  sheet: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: 12 },
  cell: { width: '50%', padding: 4 },
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: TOUCH_TARGET.standard,
    paddingHorizontal: 12,
    borderRadius: RADIUS.control,
  },
  used: { borderWidth: 1, borderStyle: 'dashed' },
});
