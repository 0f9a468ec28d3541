import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../../components/common/Card';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import { Section } from '../../../components/common/Section';
import { Text } from '../../../components/common/Text';
import { QueryView } from '../../../components/QueryView';
import { ENTRY_ICONS } from '../../../constants/payroll';
import { useActivityTypes } from '../../../hooks/activities';
import type { ActivityType } from '../../../services/activities';
import { joinDetails } from '../../../utils/text';
import { ArchivedBadge } from '../../administration/components/ArchivedBadge';
import { formatMinimum } from '../activityText';
import { ActivityTypeSheet } from './ActivityTypeSheet';

export function ActivityTypesSection(): ReactNode {
  const { t } = useTranslation();
  const typesQuery = useActivityTypes();
  const [editedType, setEditedType] = useState<Partial<ActivityType>>();

  return (
    <Section
      title={t('activities.types.title')}
      action={{ label: t('common.add'), onPress: () => setEditedType({}) }}
    >
      <Text variant="secondary">{t('activities.types.hint')}</Text>
      <QueryView query={typesQuery}>
        {types => (
          <CardList>
            {types.map(type => (
              <ListRow
                key={type.id}
                leading={
                  <IconTile icon={ENTRY_ICONS[type.isIncident ? 'incident' : 'other_activity']} />
                }
                title={type.name}
                subtitle={joinDetails(type.payCode, formatMinimum(type))}
                trailing={type.archived && <ArchivedBadge label={t('activities.types.archived')} />}
                onPress={() => setEditedType(type)}
              />
            ))}
          </CardList>
        )}
      </QueryView>
      {editedType && (
        <ActivityTypeSheet type={editedType} onClose={() => setEditedType(undefined)} />
      )}
    </Section>
  );
}
