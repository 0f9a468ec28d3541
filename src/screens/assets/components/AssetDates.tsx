import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FactRow } from '../../../components/common/FactRow';
import { DUE_APPEARANCES } from '../../../constants/assets';
import { TONE_COLORS } from '../../../constants/colors';
import type { Asset } from '../../../services/assets';
import { isMaintenanceDue } from '../../../utils/assetFilter';
import { formatShortDate } from '../../../utils/dateFormat';

export function AssetDates({ asset }: { asset: Asset }): ReactNode {
  const { t } = useTranslation();
  const { lastInspection, nextDue, dueStatus } = asset;
  const dueColor = TONE_COLORS[DUE_APPEARANCES[dueStatus].tone].foreground;
  return (
    <FactRow
      facts={[
        {
          label: t('assets.fields.lastInspection'),
          value: lastInspection ? formatShortDate(lastInspection) : t('assets.neverInspected'),
        },
        {
          label: t('assets.fields.nextDue'),
          value: nextDue ? formatShortDate(nextDue) : t('assets.dueStatuses.unscheduled'),
          color: isMaintenanceDue(asset) ? dueColor : undefined,
        },
      ]}
    />
  );
}
