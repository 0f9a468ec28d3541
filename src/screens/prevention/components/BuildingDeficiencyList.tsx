import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { QueryList } from '../../../components/QueryList';
import { useBuildingDeficiencies } from '../../../hooks/deficiencies';
import { useMembership } from '../../../hooks/useMembership';
import { canEditPrevention } from '../../../utils/preventionPermissions';
import { DeficiencyRow } from '../../inspections/components/DeficiencyRow';

export function BuildingDeficiencyList({ search }: { search: string }): ReactNode {
  const { t } = useTranslation();
  const canResolve = canEditPrevention(useMembership().member);
  const query = useBuildingDeficiencies(search);
  return (
    <QueryList
      query={query}
      isFiltered={search !== ''}
      getGroupTitle={({ status }) => t(`inspections.deficiencies.statuses.${status}`)}
      renderRow={deficiency => (
        <DeficiencyRow deficiency={deficiency} canResolve={canResolve} showsTarget />
      )}
      emptyState={
        <EmptyState
          icon="check-circle-outline"
          title={t('prevention.buildings.noDeficiencyTitle')}
          message={t('prevention.buildings.noDeficiencyMessage')}
        />
      }
    />
  );
}
