import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../../components/common/Card';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import { Section } from '../../../components/common/Section';
import { Text } from '../../../components/common/Text';
import { useMembership } from '../../../hooks/useMembership';
import { useAppNavigation } from '../../../navigation/hooks';
import type { ResponsePlan } from '../../../services/responsePlans';
import { canEditPrevention } from '../../../utils/preventionPermissions';
import { joinDetails } from '../../../utils/text';
import {
  formatCapacity,
  formatDistance,
  formatWaterPointName,
} from '../../../utils/waterPointFormat';
import { WaterPointTile } from '../../waterPoints/components/WaterPointTile';

export function NearestWaterPoints({ plan }: { plan: ResponsePlan }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { building, nearestWaterPoints } = plan;
  const canAddCoordinates = canEditPrevention(useMembership().member) && building.lat === null;
  const editBuilding = (): void => navigation.navigate('EditBuilding', { buildingId: building.id });
  return (
    <Section title={t('prevention.plans.nearestWater')} detail={t('prevention.plans.straightLine')}>
      <CardList>
        {nearestWaterPoints.map(point => (
          <ListRow
            key={point.id}
            leading={<WaterPointTile waterPoint={point} />}
            title={formatWaterPointName(point)}
            subtitle={joinDetails(formatCapacity(point), point.address)}
            trailing={<Text variant="bodyStrong">{formatDistance(point.distanceMetres)}</Text>}
            onPress={() => navigation.navigate('WaterPoint', { waterPointId: point.id })}
          />
        ))}
        {nearestWaterPoints.length === 0 && (
          <ListRow
            leading={<IconTile icon="water-off-outline" />}
            title={t('waterPoints.empty.all.title')}
            subtitle={t(
              building.lat === null
                ? 'prevention.plans.noCoordinates'
                : 'prevention.plans.noUsableWater',
            )}
            onPress={canAddCoordinates ? editBuilding : undefined}
          />
        )}
      </CardList>
    </Section>
  );
}
