import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/common/Button';

type StepButtonsProps = ComponentProps<typeof Button> & { onBack(): void };

/** "Previous", beside the step's main button. */
export function StepButtons({ onBack, ...mainButtonProps }: StepButtonsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Button size="large" variant="outlined" label={t('imports.previous')} onPress={onBack} />
      <View style={styles.mainButton}>
        <Button size="large" {...mainButtonProps} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12 },
  mainButton: { flex: 1 },
});
