import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { CardList } from '../../../components/common/Card';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import { Section } from '../../../components/common/Section';
import { useAppNavigation } from '../../../navigation/hooks';
import type { Asset } from '../../../services/assets';
import type { MaintenanceSchedule } from '../../../services/maintenance';
import { formatDate } from '../../../utils/dateFormat';
import { formatInterval } from '../assetText';
import { DueStatusBadge } from './AssetBadges';
import { ScheduleSheet } from './ScheduleSheet';

export function ScheduleSection({ asset, canEdit }: { asset: Asset; canEdit: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [sheet, setSheet] = useState<{ schedule?: MaintenanceSchedule }>();
  const addAction = canEdit
    ? { label: t('assets.schedules.add'), onPress: () => setSheet({}) }
    : undefined;

  function describeSchedule({ intervalDays, nextDue }: MaintenanceSchedule): string {
    const interval = formatInterval(intervalDays);
    return nextDue
      ? `${t('assets.schedules.dueOn', { date: formatDate(nextDue) })}\n${interval}`
      : interval;
  }

  function openNewMaintenance(): void {
    const awaitedSchedule = asset.schedules.find(({ dueStatus }) => dueStatus !== 'current');
    navigation.navigate('NewMaintenance', { assetId: asset.id, scheduleId: awaitedSchedule?.id });
  }

  return (
    <Section title={t('assets.schedules.title')} action={addAction}>
      <CardList>
        {asset.schedules.map(schedule => (
          <ListRow
            key={schedule.id}
            title={schedule.name}
            subtitle={describeSchedule(schedule)}
            trailing={<DueStatusBadge dueStatus={schedule.dueStatus} />}
            onPress={canEdit ? () => setSheet({ schedule }) : undefined}
          />
        ))}
        {asset.schedules.length === 0 && (
          <ListRow
            leading={<IconTile icon="calendar-blank-outline" />}
            title={t(canEdit ? 'assets.schedules.addFirst' : 'assets.schedules.emptyTitle')}
            subtitle={t('assets.schedules.emptyMessage')}
            onPress={addAction?.onPress}
          />
        )}
        {canEdit && (
          <Button
            variant="text"
            size="large"
            icon="wrench-outline"
            label={t('assets.records.add')}
            onPress={openNewMaintenance}
          />
        )}
      </CardList>
      {sheet && (
        <ScheduleSheet
          asset={asset}
          schedule={sheet.schedule}
          onClose={() => setSheet(undefined)}
        />
      )}
    </Section>
  );
}
