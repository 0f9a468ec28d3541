import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { StatusBadge } from '../../components/common/StatusBadge';
import { TextCell, TitleCell } from '../../components/table/Cells';
import type { ListTable } from '../../components/table/columns';
import { useServerSort } from '../../components/table/useServerSort';
import { PPE_TYPES } from '../../constants/ppe';
import { useAppNavigation } from '../../navigation/hooks';
import type { Schemas } from '../../services/apiTypes';
import type { PpeItem, PpeSet } from '../../services/ppe';
import { formatDate } from '../../utils/dateFormat';
import { PpeTypeTile } from './components/PpeTypeTile';
import { useItemStatusLookup } from './useItemStatusLookup';

type SortKey = Schemas['PpeSortKey'];

/** One row per member and one column per type. An item in good standing shows only its serial number. */
export function useSetTable(): ListTable<PpeSet> {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const getStatus = useItemStatusLookup();

  function renderItem(item: PpeItem): ReactNode {
    const status = getStatus(item);
    return status.tone === 'success' ? (
      <TextCell key={item.id} color="onSurfaceVariant" text={item.serial} />
    ) : (
      <StatusBadge key={item.id} {...status} />
    );
  }

  return {
    onPressRow: ({ id }) => navigation.navigate('PpeSet', { memberId: id }),
    columns: [
      {
        label: t('ppe.fields.wearer'),
        flex: 1.4,
        renderCell: ({ displayName }) => <TitleCell title={displayName} />,
      },
      ...PPE_TYPES.map(type => ({
        label: t(`ppe.types.${type}`),
        flex: 1,
        renderCell: ({ items, missingTypes }: PpeSet) => (
          <View style={styles.items}>
            {items.filter(item => item.type === type).map(renderItem)}
            {missingTypes.includes(type) && (
              <StatusBadge tone="warning" icon="alert-outline" label={t('ppe.set.missing')} />
            )}
          </View>
        ),
      })),
    ],
  };
}

export function useItemTable(): ListTable<PpeItem, SortKey> {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const getStatus = useItemStatusLookup();

  function renderTitle(item: PpeItem): ReactNode {
    const { tone, detail } = getStatus(item);
    return (
      <TitleCell
        leading={<PpeTypeTile type={item.type} tone={tone} />}
        title={t(`ppe.types.${item.type}`)}
        subtitle={detail}
      />
    );
  }

  return {
    ...useServerSort<SortKey>(),
    onPressRow: ({ id }) => navigation.navigate('PpeItem', { itemId: id }),
    columns: [
      { key: 'type', label: t('ppe.fields.type'), flex: 2, renderCell: renderTitle },
      {
        key: 'memberName',
        label: t('ppe.fields.wearer'),
        flex: 1.4,
        renderCell: ({ memberName }) => <TextCell text={memberName ?? t('ppe.unissued')} />,
      },
      {
        key: 'serial',
        label: t('ppe.fields.serial'),
        flex: 1.2,
        renderCell: ({ serial }) => <TextCell text={serial} />,
      },
      {
        key: 'size',
        label: t('ppe.fields.size'),
        flex: 0.6,
        renderCell: ({ size }) => <TextCell text={size} />,
      },
      {
        key: 'retirementDate',
        label: t('ppe.fields.retirementDate'),
        flex: 1.2,
        renderCell: ({ retirementDate }) => <TextCell text={formatDate(retirementDate)} />,
      },
      {
        key: 'status',
        label: t('ppe.fields.condition'),
        flex: 1.1,
        renderCell: item => <StatusBadge {...getStatus(item)} />,
      },
    ],
  };
}

const styles = StyleSheet.create({
  items: { gap: 4 },
});
