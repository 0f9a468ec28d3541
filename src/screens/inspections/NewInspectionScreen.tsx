import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/common/Notice';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useAppNavigation, useRouteParams } from '../../navigation/hooks';
import { showToast } from '../../services/toast';
import { InspectionFormLoader } from './form/InspectionFormLoader';
import type { DetailValues } from './targetDefinition';

export default function NewInspectionScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const params = useRouteParams<'NewInspection'>();
  const targetIds = params.targetIds.split(',');
  const [targetIndex, setTargetIndex] = useState(0);
  const [previousDetails, setPreviousDetails] = useState<DetailValues>();
  const targetId = targetIds[targetIndex] ?? '';
  const isLastTarget = targetIndex >= targetIds.length - 1;

  function openNextTarget(): void {
    if (isLastTarget) navigation.goBack();
    else setTargetIndex(targetIndex + 1);
  }

  function handleSaved(details: DetailValues): void {
    showToast({
      message: t(isOnline ? 'inspections.form.saved' : 'inspections.form.savedOffline'),
    });
    setPreviousDetails(details);
    openNextTarget();
  }

  return (
    <InspectionFormLoader
      key={`${params.targetType}/${targetId}`}
      reference={{ targetType: params.targetType, targetId }}
      previousDetails={previousDetails}
      submitLabel={t(isLastTarget ? 'inspections.form.save' : 'inspections.form.saveAndContinue')}
      onSaved={handleSaved}
      notices={
        targetIds.length > 1 && (
          <Notice
            tone="neutral"
            icon="format-list-numbered"
            message={t('inspections.form.position', {
              position: targetIndex + 1,
              total: targetIds.length,
            })}
            action={{ label: t('inspections.form.skip'), onPress: openNextTarget }}
          />
        )
      }
    />
  );
}
