import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../../components/common/Avatar';
import { DateTile } from '../../../components/common/DateTile';
import { ListRow } from '../../../components/common/ListRow';
import { MeterBar } from '../../../components/common/MeterBar';
import { Text } from '../../../components/common/Text';
import { useAppNavigation } from '../../../navigation/hooks';
import type { RosterPreview } from '../../../services/planning';
import { formatTimeRange } from '../../../utils/dateFormat';
import { formatHours } from '../../../utils/numberFormat';
import { joinDetails } from '../../../utils/text';
import { formatHoursBreakdown } from '../../shifts/components/HoursSummary';
import { useSlotNameLookup } from '../../shifts/useSlotNameLookup';

type MemberHours = RosterPreview['members'][number];
export type Proposal = RosterPreview['assignments'][number];
export type Vacancy = RosterPreview['vacancies'][number];

export function getTotalHours({ stationHours, onCallHours }: MemberHours): number {
  return stationHours + onCallHours;
}

export function MemberHoursRow({
  member,
  maxHours,
}: {
  member: MemberHours;
  maxHours: number;
}): ReactNode {
  return (
    <View style={styles.row}>
      <Avatar name={member.displayName} />
      <View style={styles.details}>
        <View style={styles.header}>
          <Text variant="bodyStrong" style={styles.name}>
            {member.displayName}
          </Text>
          <Text variant="bodyStrong">{formatHours(getTotalHours(member))}</Text>
        </View>
        <MeterBar
          total={maxHours}
          segments={[
            { value: member.stationHours, color: 'info' },
            { value: member.onCallHours, color: 'infoSecondary' },
          ]}
        />
        {member.onCallHours > 0 && <Text variant="caption">{formatHoursBreakdown(member)}</Text>}
      </View>
    </View>
  );
}

export function ProposalRow({
  assignment,
  name,
}: {
  assignment: Proposal;
  name: string;
}): ReactNode {
  const getSlotName = useSlotNameLookup();
  const { start, end, skill } = assignment;
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={joinDetails(formatTimeRange(start, end), getSlotName(skill))}
    />
  );
}

export function VacancyRow({ vacancy }: { vacancy: Vacancy }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const getSlotName = useSlotNameLookup();
  const { shiftId, start, end, skill, reasons } = vacancy;
  const lines = reasons.map(({ reason, memberCount }) =>
    t('planning.preview.reasonCount', {
      count: memberCount,
      reason:
        reason === 'consecutive_hours'
          ? t('planning.preview.consecutiveHours')
          : t(`replacements.exclusionReasons.${reason}`),
    }),
  );
  return (
    <ListRow
      leading={<DateTile date={start} />}
      title={joinDetails(formatTimeRange(start, end), getSlotName(skill))}
      subtitle={lines.join('\n') || t('planning.preview.nobodyQualified')}
      onPress={() => navigation.navigate('Shift', { shiftId })}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 12,
  },
  details: { flex: 1, gap: 6 },
  header: { flexDirection: 'row', gap: 12 },
  name: { flex: 1 },
});
