import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { useAppNavigation } from '../../../navigation/hooks';
import type { TargetType } from '../../../services/inspections';

interface InspectButtonProps {
  targetType: TargetType;
  /** Several targets are inspected one after the other. */
  targetIds: string[];
  label?: string;
}

export function InspectButton({ targetType, targetIds, label }: InspectButtonProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Button
      size="large"
      icon="clipboard-check-outline"
      label={label ?? t('inspections.record')}
      onPress={() =>
        navigation.navigate('NewInspection', { targetType, targetIds: targetIds.join(',') })
      }
    />
  );
}
