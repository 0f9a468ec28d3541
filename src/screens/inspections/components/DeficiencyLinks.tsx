import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../../components/common/Card';
import { DetailRow } from '../../../components/common/DetailRow';
import { TARGET_ICONS } from '../../../constants/inspections';
import { useAppNavigation } from '../../../navigation/hooks';
import type { Deficiency } from '../../../services/deficiencies';
import { formatDate } from '../../../utils/dateFormat';
import { INSPECTION_TARGETS } from '../targetRegistry';

export interface DeficiencySheetProps {
  deficiency: Deficiency;
  /** True outside the target's own screen. */
  showsTarget?: boolean;
  onClose(): void;
}

/** Each link closes the sheet, then opens the deficiency's target or first inspection. */
export function DeficiencyLinks({
  deficiency,
  showsTarget,
  onClose,
}: DeficiencySheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { inspectionId, targetType, targetId, targetName, foundOn } = deficiency;

  function openTarget(): void {
    onClose();
    INSPECTION_TARGETS[targetType].openTarget(navigation, targetId);
  }

  function openInspection(): void {
    onClose();
    navigation.navigate('Inspection', { inspectionId });
  }

  return (
    <CardList>
      {showsTarget && (
        <DetailRow
          icon={TARGET_ICONS[targetType]}
          label={t('inspections.openTarget')}
          value={targetName}
          onPress={openTarget}
        />
      )}
      <DetailRow
        icon="clipboard-check-outline"
        label={t('inspections.deficiencies.openInspection')}
        value={formatDate(foundOn)}
        onPress={openInspection}
      />
    </CardList>
  );
}
