import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../../components/common/Card';
import { Notice } from '../../../components/common/Notice';
import { Section } from '../../../components/common/Section';
import { Text } from '../../../components/common/Text';
import { useAppNavigation } from '../../../navigation/hooks';
import type { LeaveDetail } from '../../../services/leaves';
import { ReplacementRow } from '../../replacements/components/ReplacementRow';
import { DutyRow } from '../../swaps/components/DutyRow';

export function AffectedShifts({
  leave: { status, duties, replacements },
}: {
  leave: LeaveDetail;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (status === 'refused' || status === 'cancelled') return null;
  if (duties.length === 0 && replacements.length === 0) {
    return (
      <Notice tone="neutral" icon="calendar-check-outline" message={t('leaves.shifts.none')} />
    );
  }

  const dutiesWithoutRequest = duties.filter(
    duty => !replacements.some(({ start, end }) => start < duty.end && duty.start < end),
  );
  return (
    <Section title={t('leaves.shifts.title')}>
      <CardList>
        {replacements.map(replacement => (
          <ReplacementRow key={replacement.id} replacement={replacement} />
        ))}
        {dutiesWithoutRequest.map(duty => (
          <DutyRow
            key={duty.id}
            duty={duty}
            onPress={() => navigation.navigate('Shift', { shiftId: duty.shiftId })}
          />
        ))}
      </CardList>
      <Text variant="secondary">{t(`leaves.shifts.hints.${status}`)}</Text>
    </Section>
  );
}
