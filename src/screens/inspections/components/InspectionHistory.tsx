import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../../components/common/Card';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import { Section } from '../../../components/common/Section';
import { getUsableData, QueryPlaceholder } from '../../../components/QueryView';
import { useInspections, usePendingInspections } from '../../../hooks/inspections';
import { useAppNavigation } from '../../../navigation/hooks';
import type { TargetReference } from '../../../services/inspections';
import { InspectionRow } from './InspectionRow';

const RECENT_ROW_COUNT = 5;

/** A target's latest inspections, under those that are waiting to be sent. */
export function InspectionHistory(reference: TargetReference): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useInspections(reference);
  const pending = usePendingInspections().filter(({ targetId }) => targetId === reference.targetId);
  const saved = getUsableData(query)?.filter(({ id }) => !pending.some(other => other.id === id));
  const seeAllAction = {
    label: t('common.seeAll'),
    onPress: () => navigation.navigate('Inspections', reference),
  };

  return (
    <Section
      title={t('inspections.listTitle')}
      action={saved && saved.length > RECENT_ROW_COUNT ? seeAllAction : undefined}
    >
      {(saved !== undefined || pending.length > 0) && (
        <CardList>
          {pending.map(inspection => (
            <InspectionRow key={inspection.id} inspection={inspection} isPending />
          ))}
          {saved?.slice(0, RECENT_ROW_COUNT).map(inspection => (
            <InspectionRow key={inspection.id} inspection={inspection} />
          ))}
          {saved?.length === 0 && pending.length === 0 && (
            <ListRow
              leading={<IconTile icon="clipboard-check-outline" />}
              title={t('inspections.emptyTitle')}
              subtitle={t('inspections.emptyMessage')}
            />
          )}
        </CardList>
      )}
      {saved === undefined && <QueryPlaceholder query={query} />}
    </Section>
  );
}
