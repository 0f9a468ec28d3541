import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { useMembership } from '../../../hooks/useMembership';
import { useAppNavigation } from '../../../navigation/hooks';
import { canEditPrevention } from '../../../utils/preventionPermissions';
import { useImportAction } from '../../imports/useImportAction';

export function NoWaterPointState(): ReactNode {
  const { t } = useTranslation();
  const importAction = useImportAction('water_point');
  const navigation = useAppNavigation();
  const canEdit = canEditPrevention(useMembership().member);
  const addAction = {
    label: t('waterPoints.addFirst'),
    onPress: () => navigation.navigate('NewWaterPoint'),
  };
  return (
    <EmptyState
      icon="fire-hydrant"
      title={t('waterPoints.emptyTitle')}
      message={t('waterPoints.emptyMessage')}
      action={canEdit ? addAction : undefined}
      secondaryAction={importAction}
    />
  );
}
