import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import { useToday } from '../../../hooks/useDepartmentTime';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { useAppNavigation } from '../../../navigation/hooks';
import type { PpeSet } from '../../../services/ppe';
import { getItemStatus } from '../itemStatus';
import { FooterRow, OpenSetRow } from './FooterRow';
import { PpeItemRow } from './PpeItemRow';

interface SetPreviewProps {
  set: PpeSet;
  isExpanded: boolean;
  onExpand(): void;
}

/** A member's rows in the list. Until expanded: the first item, and those that need attention. */
export function SetPreview({ set, isExpanded, onExpand }: SetPreviewProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const isCompact = useLayoutSize() === 'compact';
  const visibleItems = set.items.filter(
    (item, index) => isExpanded || index === 0 || getItemStatus(item, today).tone !== 'success',
  );
  const hiddenCount = set.items.length - visibleItems.length;
  const missingNames = set.missingTypes.map(type => t(`ppe.types.${type}`).toLowerCase());
  const openSet = (): void => navigation.navigate('PpeSet', { memberId: set.id });

  return (
    <>
      {visibleItems.map(item => (
        <Fragment key={item.id}>
          <PpeItemRow item={item} showsSerial={!isCompact} />
          <Divider bold />
        </Fragment>
      ))}
      {missingNames.length > 0 && (
        <>
          <FooterRow
            label={t('ppe.set.missingTypes', { types: missingNames.join(', ') })}
            icon="alert-outline"
            color="warning"
            onPress={openSet}
          />
          <Divider bold />
        </>
      )}
      {hiddenCount > 0 ? (
        <FooterRow
          label={t('ppe.set.othersInService', { count: hiddenCount })}
          icon="chevron-down"
          onPress={onExpand}
        />
      ) : (
        <OpenSetRow memberId={set.id} />
      )}
    </>
  );
}
