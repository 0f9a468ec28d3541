import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../../components/common/Avatar';
import { CardList } from '../../../components/common/Card';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import { Notice } from '../../../components/common/Notice';
import { StatusBadge } from '../../../components/common/StatusBadge';
import { Text } from '../../../components/common/Text';
import { useStationNameLookup } from '../../../hooks/stations';
import { useToday } from '../../../hooks/useDepartmentTime';
import { useAppNavigation } from '../../../navigation/hooks';
import type { PpeItem } from '../../../services/ppe';
import { formatDate, formatShortDate } from '../../../utils/dateFormat';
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
        <View style={styles.header}>
          <PpeTypeTile type={item.type} tone={badge.tone} size={76} />
          <View style={styles.identity}>
            <StatusBadge {...badge} />
            <Text variant="heading" selectable>
              {item.serial}
            </Text>
            {detail !== '' && <Text variant="secondary">{detail}</Text>}
          </View>
        </View>
        {memberId !== null && memberName !== null && issuedOn !== null && (
          <ListRow
            leading={<Avatar name={memberName} />}
            title={memberName}
            subtitle={t('ppe.issuedOn', { date: formatShortDate(issuedOn) })}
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

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 14, padding: 14 },
  identity: { flex: 1, gap: 4 },
});
