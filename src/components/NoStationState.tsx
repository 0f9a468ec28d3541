import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

/** For an officer who has not been given a station. */
export function NoStationState(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="fire-station"
      title={t('availability.team.noStationTitle')}
      message={t('availability.team.noStationMessage')}
    />
  );
}
