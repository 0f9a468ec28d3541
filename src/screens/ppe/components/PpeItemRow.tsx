import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/common/ListRow';
import { StatusBadge } from '../../../components/common/StatusBadge';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { useAppNavigation } from '../../../navigation/hooks';
import type { PpeItem } from '../../../services/ppe';
import { joinDetails } from '../../../utils/text';
import { useItemStatusLookup } from '../useItemStatusLookup';
import { PpeTypeTile } from './PpeTypeTile';

export function PpeItemRow({
  item,
  showsSerial,
}: {
  item: PpeItem;
  showsSerial?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const getStatus = useItemStatusLookup();
  const { detail, ...badge } = getStatus(item);
  const isCompact = useLayoutSize() === 'compact';
  const { serial, size } = item;
  const sizeText = isCompact || size === '' ? size : t('ppe.sizeValue', { size });
  const identification = joinDetails(serial, sizeText);
  return (
    <ListRow
      leading={<PpeTypeTile type={item.type} tone={badge.tone} />}
      title={t(`ppe.types.${item.type}`)}
      subtitle={showsSerial ? [identification, detail].join(isCompact ? '\n' : ' · ') : detail}
      trailing={<StatusBadge {...badge} />}
      onPress={() => navigation.navigate('PpeItem', { itemId: item.id })}
    />
  );
}
