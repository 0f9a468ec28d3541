import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { QueryList } from '../../components/QueryList';
import { useInspections } from '../../hooks/inspections';
import { Screen } from '../../layout/Screen';
import { useRouteParams } from '../../navigation/hooks';
import { InspectionRow } from './components/InspectionRow';

export default function InspectionsScreen(): ReactNode {
  const { t } = useTranslation();
  const inspections = useInspections(useRouteParams<'Inspections'>());
  return (
    <Screen
      title={t('inspections.listTitle')}
      subtitle={inspections.data?.[0]?.targetName}
      width="narrow"
      containsList
    >
      <QueryList
        query={inspections}
        getGroupTitle={({ date }) => date.slice(0, 4)}
        renderRow={inspection => <InspectionRow inspection={inspection} />}
        emptyState={
          <EmptyState
            icon="clipboard-check-outline"
            title={t('inspections.emptyTitle')}
            message={t('inspections.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
