import { useIsFocused } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/common/Button';
import { useHardwareBack } from '../../../hooks/useHardwareBack';
import { useHasLargeText } from '../../../hooks/useLayoutSize';

type StepButtonsProps = ComponentProps<typeof Button> & { onBack(): void };

/** "Previous", beside the step's main button. Android's back button does the same. */
export function StepButtons({ onBack, ...mainButtonProps }: StepButtonsProps): ReactNode {
  const { t } = useTranslation();
  const isStacked = useHasLargeText();
  useHardwareBack(onBack, useIsFocused());
  return (
    <View style={isStacked ? styles.stack : styles.row}>
      <Button size="large" variant="outlined" label={t('imports.previous')} onPress={onBack} />
      <View style={!isStacked && styles.mainButton}>
        <Button size="large" {...mainButtonProps} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12 },
  stack: { gap: 12 },
  mainButton: { flex: 1 },
});
