import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import { DeleteRowButton } from '../../../components/DeleteRowButton';
import { useDeleteRotation } from '../../../hooks/rotations';
import { i18n } from '../../../i18n';
import { useAppNavigation } from '../../../navigation/hooks';
import type { Rotation } from '../../../services/rotations';
import type { ShiftTemplate } from '../../../services/shiftTemplates';
import { addDays } from '../../../utils/calendarDate';
import { formatShortWeekday, formatWeekday } from '../../../utils/dateFormat';
import { joinWithAnd } from '../../../utils/listFormat';
import { joinDetails } from '../../../utils/text';

/** `Du lundi au vendredi`, or `lun., mer.` for days that are not consecutive. */
function describeWeekdays(anchorDate: string, dayIndexes: number[]): string {
  if (dayIndexes.length === 7) return i18n.t('rotations.everyDay');
  const firstIndex = Math.min(...dayIndexes);
  const lastIndex = Math.max(...dayIndexes);
  if (dayIndexes.length > 2 && lastIndex - firstIndex + 1 === dayIndexes.length) {
    return i18n.t('rotations.weekdayRange', {
      first: formatWeekday(addDays(anchorDate, firstIndex)),
      last: formatWeekday(addDays(anchorDate, lastIndex)),
    });
  }
  return [...dayIndexes]
    .sort()
    .map(dayIndex => formatShortWeekday(addDays(anchorDate, dayIndex)))
    .join(', ');
}

function describeCycle({ pattern, anchorDate, cycleDays, templates, teams }: Rotation): string {
  if (pattern !== 'weekly') {
    return joinDetails(
      teams.length > 0 && i18n.t('rotations.teamCount', { count: teams.length }),
      i18n.t('rotations.cycleLength', { count: cycleDays }),
    );
  }
  return describeWeekdays(anchorDate, templates[0]?.dayIndexes ?? []);
}

export function RotationRow({
  rotation,
  templates,
}: {
  rotation: Rotation;
  templates: ShiftTemplate[];
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const deleteRotation = useDeleteRotation();
  const ownTemplates = templates.filter(({ id }) =>
    rotation.templates.some(({ templateId }) => templateId === id),
  );
  const name = joinWithAnd(ownTemplates.map(template => template.name));
  const isOnCall = ownTemplates.every(({ type }) => type === 'on_call');
  return (
    <ListRow
      leading={<IconTile icon={rotation.teams.length > 0 ? 'account-sync-outline' : 'repeat'} />}
      title={name}
      subtitle={joinDetails(isOnCall && t('shifts.types.on_call'), describeCycle(rotation))}
      control={
        <DeleteRowButton
          label={t('rotations.delete', { name })}
          consequence={t('shifts.templates.deleteMessage')}
          onDelete={() => deleteRotation.mutate(rotation.id)}
        />
      }
      onPress={() => navigation.navigate('EditRotation', { rotationId: rotation.id })}
    />
  );
}
