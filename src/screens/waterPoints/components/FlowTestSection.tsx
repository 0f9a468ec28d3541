import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../../components/common/Card';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import { Section } from '../../../components/common/Section';
import { QueryView } from '../../../components/QueryView';
import { ListSkeleton } from '../../../components/skeletons/ListSkeleton';
import { useFlowTests } from '../../../hooks/waterPoints';
import { FlowTestRow } from './FlowTestRow';
import { FlowTestSheet } from './FlowTestSheet';

export function FlowTestSection({
  waterPointId,
  canAdd,
}: {
  waterPointId: string;
  canAdd: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const query = useFlowTests(waterPointId);
  const [isAdding, setIsAdding] = useState(false);
  const addAction = { label: t('waterPoints.flowTests.add'), onPress: () => setIsAdding(true) };
  return (
    <Section title={t('waterPoints.flowTests.title')} action={canAdd ? addAction : undefined}>
      <QueryView query={query} skeleton={<ListSkeleton rowCount={2} />}>
        {flowTests => (
          <CardList>
            {flowTests.map(flowTest => (
              <FlowTestRow key={flowTest.id} waterPointId={waterPointId} flowTest={flowTest} />
            ))}
            {flowTests.length === 0 && (
              <ListRow
                leading={<IconTile icon="gauge" />}
                title={t('waterPoints.flowTests.emptyTitle')}
                subtitle={t('waterPoints.flowTests.emptyMessage')}
              />
            )}
          </CardList>
        )}
      </QueryView>
      {isAdding && <FlowTestSheet waterPointId={waterPointId} onClose={() => setIsAdding(false)} />}
    </Section>
  );
}
