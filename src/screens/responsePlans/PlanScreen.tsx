import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../components/common/Card';
import { Section } from '../../components/common/Section';
import { TwoColumns } from '../../components/common/TwoColumns';
import { useIsWideEnough } from '../../hooks/useLayoutSize';
import { useResponsePlan, useUpdateResponsePlan } from '../../hooks/responsePlans';
import { QueryScreen } from '../../layout/QueryScreen';
import { Screen } from '../../layout/Screen';
import { useAppNavigation, useRouteParams } from '../../navigation/hooks';
import type { ResponsePlan } from '../../services/responsePlans';
import { joinDetails } from '../../utils/text';
import { ArchivedNotice } from '../prevention/components/ArchivedNotice';
import { BuildingMap } from '../prevention/components/BuildingMap';
import { BuildingRow } from '../prevention/components/BuildingRow';
import { ContactSection } from '../prevention/components/ContactSection';
import { RecordActions } from '../prevention/components/RecordActions';
import { NearestWaterPoints } from './components/NearestWaterPoints';
import { PlanFiles } from './components/PlanFiles';
import { PlanSections } from './components/PlanSections';
import { PlanSummary } from './components/PlanSummary';

function PlanView({ plan }: { plan: ResponsePlan }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const updatePlan = useUpdateResponsePlan();
  const hasTwoColumns = useIsWideEnough('twoColumns');
  const { building } = plan;

  return (
    <Screen
      title={plan.title}
      subtitle={joinDetails(building.address, building.municipality)}
      headerActions={
        <RecordActions
          title={plan.title}
          record={plan}
          onUpdate={updatePlan.mutateAsync}
          onEdit={() => navigation.navigate('EditResponsePlan', { planId: plan.id })}
        />
      }
    >
      {plan.archived && <ArchivedNotice />}
      <TwoColumns
        first={
          <>
            <PlanSections plan={plan} />
            <PlanFiles plan={plan} />
            <ContactSection contacts={plan.contacts} />
            {hasTwoColumns && <PlanSummary plan={plan} />}
          </>
        }
        second={
          <>
            <BuildingMap building={building} waterPoints={plan.nearestWaterPoints} />
            <NearestWaterPoints plan={plan} />
            <Section title={t('prevention.tabs.buildings')}>
              <CardList>
                {[building, ...plan.linkedBuildings].map(covered => (
                  <BuildingRow key={covered.id} building={covered} />
                ))}
              </CardList>
            </Section>
            {!hasTwoColumns && <PlanSummary plan={plan} />}
          </>
        }
      />
    </Screen>
  );
}

export default function PlanScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useResponsePlan(useRouteParams<'ResponsePlan'>().planId);
  return (
    <QueryScreen title={t('prevention.plans.title')} query={query}>
      {plan => <PlanView plan={plan} />}
    </QueryScreen>
  );
}
