import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row } from '../../../components/common/Row';
import { Text } from '../../../components/common/Text';
import { TONE_COLORS } from '../../../constants/colors';
import { DUE_APPEARANCES } from '../../../constants/assets';
import type { Asset } from '../../../services/assets';
import { isMaintenanceDue } from '../../../utils/assetFilter';
import { formatDate } from '../../../utils/dateFormat';

export function AssetDates({ asset }: { asset: Asset }): ReactNode {
  const { t } = useTranslation();
  const { lastInspection, nextDue, dueStatus } = asset;
  const dueColor = TONE_COLORS[DUE_APPEARANCES[dueStatus].tone].foreground;
  return (
    <Row>
      <View>
        <Text variant="caption">{t('assets.fields.lastInspection')}</Text>
        <Text variant="secondaryStrong">
          {lastInspection ? formatDate(lastInspection) : t('assets.neverInspected')}
        </Text>
      </View>
      <View>
        <Text variant="caption">{t('assets.fields.nextDue')}</Text>
        <Text variant="secondaryStrong" color={isMaintenanceDue(asset) ? dueColor : undefined}>
          {nextDue ? formatDate(nextDue) : t('assets.dueStatuses.unscheduled')}
        </Text>
      </View>
    </Row>
  );
}
