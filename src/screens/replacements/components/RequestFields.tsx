import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../components/common/Row';
import { ChoiceField } from '../../../components/forms/ChoiceField';
import { DateTimeField } from '../../../components/forms/DateTimeField';
import { useDepartmentNow } from '../../../hooks/useDepartmentTime';
import { useFormField } from '../../../hooks/useFormField';
import { isMultiDay } from '../../../utils/calendarDate';
import { hasStarted, type LocalRange } from '../../../utils/localRange';
import { buildOptions } from '../../../utils/options';
import { COVERAGES, DEADLINE_KINDS } from '../requestForm';

export function CoverageFields({ period }: { period: LocalRange }): ReactNode {
  const { t } = useTranslation();
  const isPartial = useFormField<string>('coverage').value === 'partial';
  const showsDates = isPartial && isMultiDay(period.start, period.end);
  const canBeWhole = !hasStarted(period, useDepartmentNow());

  return (
    <>
      {canBeWhole && (
        <ChoiceField
          name="coverage"
          label={t('replacements.form.coverage')}
          options={buildOptions(COVERAGES, value => t(`replacements.form.coverages.${value}`))}
        />
      )}
      {showsDates && <DateTimeField name="startDate" mode="date" label={t('shifts.fields.date')} />}
      {isPartial && (
        <Row>
          <DateTimeField name="startTime" mode="time" label={t('shifts.fields.startTime')} />
          <DateTimeField name="endTime" mode="time" label={t('shifts.fields.endTime')} />
        </Row>
      )}
      {showsDates && (
        <DateTimeField
          name="endDate"
          mode="date"
          label={t('shifts.fields.endDate')}
          hint={t('replacements.form.endDateHint')}
          isOptional
        />
      )}
    </>
  );
}

export function DeadlineFields(): ReactNode {
  const { t } = useTranslation();
  const isCustom = useFormField<string>('deadlineKind').value === 'custom';

  return (
    <>
      <ChoiceField
        name="deadlineKind"
        label={t('replacements.request.deadline')}
        options={buildOptions(DEADLINE_KINDS, value =>
          t(`replacements.form.deadlineKinds.${value}`),
        )}
      />
      {isCustom && (
        <>
          <DateTimeField
            name="deadlineDate"
            mode="date"
            label={t('replacements.form.deadlineDate')}
          />
          <DateTimeField
            name="deadlineTime"
            mode="time"
            label={t('replacements.form.deadlineTime')}
          />
        </>
      )}
    </>
  );
}
