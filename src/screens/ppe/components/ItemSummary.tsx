import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/common/Avatar';
import { CardList } from '../../../components/common/Card';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import { Notice } from '../../../components/common/Notice';
import { StatusBadge } from '../../../components/common/StatusBadge';
import { useStationNameLookup } from '../../../hooks/stations';
import { useToday } from '../../../hooks/useDepartmentTime';
import { useAppNavigation } from '../../../navigation/hooks';
import type { PpeItem } from '../../../services/ppe';
import { formatDate } from '../../../utils/dateFormat';
import { getItemStatus } from '../itemStatus';
import { PpeTypeTile } from './PpeTypeTile';

function StatusNotice({ item }: { item: PpeItem }): ReactNode {
  const { t } = useTranslation();
  if (item.status === 'in_service') return null;
  if (item.status === 'repair')
    return <Notice tone="warning" message={t('ppe.notices.inRepair')} />;
  return (
    <Notice
      tone="error"
      message={t('ppe.notices.retired')}
      detail={
        item.retirementStatus === 'overdue'
          ? t('ppe.notices.expiredOn', { date: formatDate(item.retirementDate) })
          : undefined
      }
    />
  );
}

/** The item's status, and who holds it. */
export function ItemSummary({ item }: { item: PpeItem }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const getStationName = useStationNameLookup();
  const { detail, ...badge } = getItemStatus(item, useToday());
  const { memberId, memberName, issuedOn, stationId } = item;
  return (
    <>
      <StatusNotice item={item} />
      <CardList>
        <ListRow
          leading={<PpeTypeTile type={item.type} tone={badge.tone} />}
          title={item.serial}
          subtitle={detail}
          trailing={<StatusBadge {...badge} />}
        />
        {memberId !== null && memberName !== null && issuedOn !== null && (
          <ListRow
            leading={<Avatar name={memberName} />}
            title={memberName}
            subtitle={t('ppe.issuedOn', { date: formatDate(issuedOn) })}
            onPress={() => navigation.navigate('PpeSet', { memberId })}
          />
        )}
        {memberId === null && item.status !== 'retired' && (
          <ListRow
            leading={<IconTile icon="archive-outline" />}
            title={t('ppe.views.reserve')}
            subtitle={stationId ? getStationName(stationId) : t('ppe.commonReserve')}
          />
        )}
      </CardList>
    </>
  );
}
