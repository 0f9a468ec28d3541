import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../../components/common/Notice';
import { SegmentedControl } from '../../../components/common/SegmentedControl';
import { Text } from '../../../components/common/Text';
import { VirtualList } from '../../../components/common/VirtualList';
import { KeyFigures } from '../../../components/KeyFigures';
import type { RosterPreview } from '../../../services/planning';
import { formatDay } from '../../../utils/dateFormat';
import { formatNumber } from '../../../utils/numberFormat';
import { buildOptions } from '../../../utils/options';
import { capitalizeFirstLetter } from '../../../utils/text';
import {
  getTotalHours,
  MemberHoursRow,
  ProposalRow,
  VacancyRow,
  type Proposal,
  type Vacancy,
} from './PreviewRows';

const TABS = ['hours', 'assignments', 'vacancies'] as const;

function getSlotKey({ slotId, start }: { slotId: string; start: string }): string {
  return `${slotId}:${start}`;
}

export function PreviewList({ preview }: { preview: RosterPreview }): ReactNode {
  const { t } = useTranslation();
  const { assignments, members, vacancies } = preview;
  const [tab, setTab] = useState<(typeof TABS)[number]>(
    assignments.length > 0 ? 'hours' : 'vacancies',
  );

  const listProps = {
    ListEmptyComponent: <Notice tone="neutral" message={t(`planning.preview.empty.${tab}`)} />,
    ListHeaderComponent: (
      <View style={styles.header}>
        <KeyFigures
          figures={[
            { label: t('planning.preview.filled'), value: formatNumber(assignments.length) },
            { label: t('planning.preview.remaining'), value: formatNumber(vacancies.length) },
          ]}
        />
        {assignments.length > 0 && <Text variant="secondary">{t('planning.preview.hint')}</Text>}
        {assignments.length === 0 && vacancies.length > 0 && (
          <Notice
            tone="warning"
            message={t('planning.preview.noCandidate')}
            detail={t('planning.preview.noCandidateHint')}
          />
        )}
        <SegmentedControl
          isFullWidth
          label={t('shifts.calendar.view')}
          options={buildOptions(TABS, value => t(`planning.preview.tabs.${value}`))}
          value={tab}
          onChange={value => setTab(value)}
        />
      </View>
    ),
  };

  if (tab === 'vacancies') {
    return (
      <VirtualList<Vacancy>
        {...listProps}
        items={vacancies}
        getKey={getSlotKey}
        renderRow={vacancy => <VacancyRow vacancy={vacancy} />}
      />
    );
  }
  if (tab === 'assignments') {
    const names = new Map(members.map(({ memberId, displayName }) => [memberId, displayName]));
    return (
      <VirtualList<Proposal>
        {...listProps}
        items={assignments}
        getKey={getSlotKey}
        getGroupTitle={({ start }) => capitalizeFirstLetter(formatDay(start))}
        renderRow={assignment => (
          <ProposalRow assignment={assignment} name={names.get(assignment.memberId) ?? ''} />
        )}
      />
    );
  }
  const maxHours = Math.max(...members.map(getTotalHours));
  return (
    <VirtualList
      {...listProps}
      items={[...members].sort((first, second) => getTotalHours(second) - getTotalHours(first))}
      getKey={({ memberId }) => memberId}
      renderRow={member => <MemberHoursRow member={member} maxHours={maxHours} />}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: 12, paddingTop: 4, paddingBottom: 12 } });
