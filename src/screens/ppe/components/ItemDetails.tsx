import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, CardList } from '../../../components/common/Card';
import { DetailRow } from '../../../components/common/DetailRow';
import type { IconName } from '../../../components/common/Icon';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import { Section } from '../../../components/common/Section';
import { Text } from '../../../components/common/Text';
import { useToday } from '../../../hooks/useDepartmentTime';
import type { PpeItem } from '../../../services/ppe';
import { formatDate } from '../../../utils/dateFormat';
import { formatCurrency } from '../../../utils/numberFormat';
import { joinDetails } from '../../../utils/text';
import { describeDeadline, DUE_TONES } from '../itemStatus';

interface DeadlineRowProps {
  icon: IconName;
  label: string;
  date: string;
  status: keyof typeof DUE_TONES;
}

function DeadlineRow({ icon, label, date, status }: DeadlineRowProps): ReactNode {
  const today = useToday();
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={DUE_TONES[status]} />}
      title={formatDate(date)}
      subtitle={joinDetails(label, status !== 'current' && describeDeadline(date, today))}
    />
  );
}

export function ItemDetails({ item }: { item: PpeItem }): ReactNode {
  const { t } = useTranslation();
  const product = joinDetails(item.manufacturer, item.model);
  return (
    <>
      {item.status !== 'retired' && (
        <Section title={t('ppe.sections.deadlines')}>
          <CardList>
            <DeadlineRow
              icon="clipboard-check-outline"
              label={t('ppe.advancedInspection')}
              date={item.nextAdvancedInspection}
              status={item.inspectionStatus}
            />
            {item.nextCleaning !== null && (
              <DeadlineRow
                icon="washing-machine"
                label={t('ppe.events.cleaned')}
                date={item.nextCleaning}
                status={item.cleaningStatus}
              />
            )}
          </CardList>
        </Section>
      )}
      <Section title={t('ppe.sections.record')}>
        <CardList>
          <DetailRow
            icon="factory"
            label={t('ppe.fields.manufactureDate')}
            value={formatDate(item.manufactureDate)}
          />
          <DeadlineRow
            icon="timer-sand"
            label={t('ppe.fields.retirementDate')}
            date={item.retirementDate}
            status={item.retirementStatus}
          />
          {item.lastAdvancedInspection !== null && (
            <DetailRow
              icon="clipboard-check-outline"
              label={t('ppe.fields.lastAdvancedInspection')}
              value={formatDate(item.lastAdvancedInspection)}
            />
          )}
          {product !== '' && (
            <DetailRow icon="tag-outline" label={t('ppe.fields.product')} value={product} />
          )}
          {item.size !== '' && (
            <DetailRow icon="ruler" label={t('ppe.fields.size')} value={item.size} />
          )}
          {item.replacementCost !== null && (
            <DetailRow
              icon="currency-usd"
              label={t('ppe.fields.replacementCost')}
              value={formatCurrency(item.replacementCost)}
            />
          )}
        </CardList>
      </Section>
      {item.notes !== '' && (
        <Section title={t('ppe.fields.notes')}>
          <Card>
            <Text selectable>{item.notes}</Text>
          </Card>
        </Section>
      )}
    </>
  );
}
