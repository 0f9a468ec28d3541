import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../../components/common/Card';
import { IconButton } from '../../../components/common/IconButton';
import { Notice } from '../../../components/common/Notice';
import { Section } from '../../../components/common/Section';
import { useDepartmentNow } from '../../../hooks/useDepartmentTime';
import { formatRange } from '../../../utils/availabilityFormat';
import type { AvailabilityEntry } from '../../../utils/availabilityRanges';
import { listOccurrences } from '../../../utils/availabilityResolution';
import { useAvailabilityEditor } from '../useAvailabilityEditor';
import { EntryRow } from './EntryRow';

/** The upcoming one-off entries that contradict a weekly one. */
export function ExceptionSection({ entries }: { entries: AvailabilityEntry[] }): ReactNode {
  const { t } = useTranslation();
  const now = useDepartmentNow();
  const { saveUndoableChanges } = useAvailabilityEditor();
  const weeklyEntries = entries.filter(entry => entry.weeklyRepeat);
  const exceptions = entries
    .filter(entry => !entry.weeklyRepeat && entry.end > now)
    .filter(entry =>
      listOccurrences(weeklyEntries, entry).some(({ available }) => available !== entry.available),
    );

  return (
    <Section title={t('availability.weekly.exceptions')}>
      {exceptions.length === 0 ? (
        <Notice tone="neutral" message={t('availability.weekly.exceptionsHint')} />
      ) : (
        <CardList>
          {exceptions.map(entry => (
            <EntryRow
              key={entry.id}
              entry={entry}
              control={
                <IconButton
                  icon="delete-outline"
                  label={t('availability.weekly.removeException', { range: formatRange(entry) })}
                  onPress={() => saveUndoableChanges({ deleted: [entry] })}
                />
              }
            />
          ))}
        </CardList>
      )}
    </Section>
  );
}
