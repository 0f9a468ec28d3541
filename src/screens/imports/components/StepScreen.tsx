import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MeterBar } from '../../../components/common/MeterBar';
import { Text } from '../../../components/common/Text';
import { Screen } from '../../../layout/Screen';
import type { ImportEntityType } from '../../../services/imports';

const STEPS = ['file', 'mapping', 'preview', 'result'] as const;

interface StepScreenProps {
  entityType: ImportEntityType;
  step: (typeof STEPS)[number];
  footer?: ReactNode;
  children: ReactNode;
}

export function StepScreen({ entityType, step, footer, children }: StepScreenProps): ReactNode {
  const { t } = useTranslation();
  const stepNumber = STEPS.indexOf(step) + 1;
  const stepIndicator = (
    <View
      accessible
      role="img"
      aria-label={t('imports.stepPosition', { stepNumber, name: t(`imports.steps.${step}`) })}
      style={styles.steps}
    >
      {STEPS.map((name, index) => (
        <View key={name} style={styles.step}>
          <MeterBar
            segments={[{ value: index < stepNumber ? 1 : 0, color: 'onSurface' }]}
            total={1}
          />
          <Text
            variant={name === step ? 'secondaryStrong' : 'secondary'}
            maxFontSizeMultiplier={1.15}
          >
            {t(`imports.steps.${name}`)}
          </Text>
        </View>
      ))}
    </View>
  );
  return (
    <Screen
      title={t(`imports.entities.${entityType}.flowTitle`)}
      width="narrow"
      canRefresh={false}
      toolbar={stepIndicator}
      footer={footer}
    >
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', gap: 6 },
  step: { flex: 1, gap: 4 },
});
