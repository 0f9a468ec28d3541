import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { useMembership } from '../../../hooks/useMembership';
import { useAppNavigation } from '../../../navigation/hooks';
import { canEditPrevention } from '../../../utils/preventionPermissions';
import { useImportAction } from '../../imports/useImportAction';
import type { WaterPointView } from '../waterPointFilter';

export function NoWaterPointState({ view }: { view: WaterPointView }): ReactNode {
  const { t } = useTranslation();
  const importAction = useImportAction('water_point');
  const navigation = useAppNavigation();
  const canEdit = canEditPrevention(useMembership().member);
  const text = {
    title: t(`waterPoints.empty.${view}.title`),
    message: t(`waterPoints.empty.${view}.message`),
  };
  if (view !== 'all') return <EmptyState icon="check-circle-outline" {...text} />;

  const addAction = {
    label: t('waterPoints.addFirst'),
    onPress: () => navigation.navigate('NewWaterPoint'),
  };
  return (
    <EmptyState
      icon="fire-hydrant"
      {...text}
      action={canEdit ? addAction : undefined}
      secondaryAction={importAction}
    />
  );
}
