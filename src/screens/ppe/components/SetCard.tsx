import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../../components/common/Card';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import { StatusBadge } from '../../../components/common/StatusBadge';
import { PPE_TYPES } from '../../../constants/ppe';
import { useMembership } from '../../../hooks/useMembership';
import type { PpeItem, PpeSet, PpeType } from '../../../services/ppe';
import { canManageMember } from '../../../utils/permissions';
import { EventSheet } from './EventSheet';
import { PpeItemRow } from './PpeItemRow';
import { PpeTypeTile } from './PpeTypeTile';
import { ReserveSheet } from './ReserveSheet';

/** A member's items and missing pieces, ordered by type. */
export function SetCard({ set, showsSerials }: { set: PpeSet; showsSerials?: boolean }): ReactNode {
  const { t } = useTranslation();
  const canIssue = canManageMember(useMembership().member, set);
  const [typeToIssue, setTypeToIssue] = useState<PpeType>();
  const [itemToIssue, setItemToIssue] = useState<PpeItem>();

  function renderTypeRows(type: PpeType): ReactNode[] {
    const itemRows = set.items
      .filter(item => item.type === type)
      .map(item => <PpeItemRow key={item.id} item={item} showsSerial={showsSerials} />);
    if (!set.missingTypes.includes(type)) return itemRows;
    return [
      ...itemRows,
      <ListRow
        key={type}
        leading={<PpeTypeTile type={type} tone="warning" />}
        title={t(`ppe.types.${type}`)}
        subtitle={t(canIssue ? 'ppe.set.issueHint' : 'ppe.set.askHint')}
        trailing={<StatusBadge tone="warning" icon="alert-outline" label={t('ppe.set.missing')} />}
        onPress={canIssue ? () => setTypeToIssue(type) : undefined}
      />,
    ];
  }

  return (
    <>
      <CardList>
        {PPE_TYPES.flatMap(renderTypeRows)}
        {!set.active && set.items.length === 0 && (
          <ListRow leading={<IconTile icon="check" />} title={t('ppe.set.nothingToReturn')} />
        )}
      </CardList>
      {typeToIssue && (
        <ReserveSheet
          memberId={set.id}
          type={typeToIssue}
          onSelect={setItemToIssue}
          onClose={() => setTypeToIssue(undefined)}
        />
      )}
      {itemToIssue && (
        <EventSheet
          type="issued"
          items={[itemToIssue]}
          memberId={set.id}
          onClose={() => setItemToIssue(undefined)}
        />
      )}
    </>
  );
}
