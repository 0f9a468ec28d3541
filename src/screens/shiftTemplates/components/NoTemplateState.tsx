import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { useAppNavigation } from '../../../navigation/hooks';

export function NoTemplateState({ stationId }: { stationId?: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon="calendar-clock-outline"
      title={t('shifts.templates.emptyTitle')}
      message={t('shifts.templates.emptyMessage')}
      action={{
        label: t('shifts.templates.addFirst'),
        onPress: () => navigation.navigate('NewShiftTemplate', { stationId }),
      }}
    />
  );
}
