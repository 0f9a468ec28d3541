import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/common/Chip';
import { EmptyState } from '../../components/EmptyState';
import { QueryList } from '../../components/QueryList';
import { useAuditEvents, useAuditRecordTypes } from '../../hooks/auditLog';
import { useAllMembers } from '../../hooks/members';
import { useToday } from '../../hooks/useDepartmentTime';
import { Screen } from '../../layout/Screen';
import type { AuditEvent } from '../../services/auditLog';
import { formatDate } from '../../utils/dateFormat';
import { PeriodPicker } from '../reports/components/PeriodPicker';
import { getPresetPeriod } from '../reports/periods';
import { AuditEventRow } from './components/AuditEventRow';
import { AuditEventSheet } from './components/AuditEventSheet';
import { FilterChip } from './components/FilterChip';

export default function AuditLogScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { data: members = [] } = useAllMembers();
  const { data: recordTypes = [] } = useAuditRecordTypes();
  const [period, setPeriod] = useState(getPresetPeriod('lastTwelveMonths', today));
  const [memberId, setMemberId] = useState<string>();
  const [recordType, setRecordType] = useState<string>();
  const [record, setRecord] = useState<{ recordType: string; recordId: string }>();
  const [openEvent, setOpenEvent] = useState<AuditEvent>();
  const eventsQuery = useAuditEvents(record ?? { ...period, memberId, recordType });

  const filters = record ? (
    <Chip
      icon="history"
      trailingIcon="close"
      label={t('privacy.auditLog.recordHistory')}
      onPress={() => setRecord(undefined)}
    />
  ) : (
    <>
      <FilterChip
        label={t('privacy.auditLog.member')}
        options={members.map(member => ({ value: member.id, label: member.displayName }))}
        value={memberId}
        onChange={setMemberId}
      />
      <FilterChip
        label={t('privacy.auditLog.recordType')}
        options={recordTypes}
        value={recordType}
        onChange={setRecordType}
      />
      <PeriodPicker period={period} onChange={setPeriod} />
    </>
  );

  return (
    <Screen
      title={t('privacy.auditLog.title')}
      containsList
      toolbar={<View style={styles.filters}>{filters}</View>}
    >
      <QueryList
        query={eventsQuery}
        emptyState={
          <EmptyState
            icon="history"
            title={t('privacy.auditLog.emptyTitle')}
            message={t('privacy.auditLog.emptyMessage')}
          />
        }
        getGroupTitle={event => formatDate(event.createdAt)}
        renderRow={event => <AuditEventRow event={event} onPress={() => setOpenEvent(event)} />}
      />
      {openEvent && (
        <AuditEventSheet
          event={openEvent}
          onShowHistory={recordId => setRecord({ recordType: openEvent.recordType, recordId })}
          onClose={() => setOpenEvent(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
