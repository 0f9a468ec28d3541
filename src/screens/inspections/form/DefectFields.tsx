import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/common/Notice';
import { SegmentedControl } from '../../../components/common/SegmentedControl';
import { DateTimeField } from '../../../components/forms/DateTimeField';
import { TextField } from '../../../components/forms/TextField';
import { SEVERITIES } from '../../../constants/inspections';
import { useFormField } from '../../../hooks/useFormField';
import type { Severity } from '../../../services/deficiencies';
import { buildOptions } from '../../../utils/options';
import type { InspectionTarget } from '../targetDefinition';
import type { InspectionFormValues } from './formValues';

interface DefectFieldsProps {
  /** The answer's path in the form. */
  name: string;
  target: InspectionTarget;
  noteInput: ReactNode;
}

export function DefectFields({ name, target, noteInput }: DefectFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { details } = useFormikContext<InspectionFormValues>().values;
  const severity = useFormField<Severity>(`${name}.severity`);
  return (
    <>
      <SegmentedControl
        isFullWidth
        label={t('inspections.fields.severity')}
        options={buildOptions(SEVERITIES, value => t(`inspections.severities.${value}`))}
        value={severity.value}
        onChange={severity.setValue}
      />
      {noteInput}
      {target.correctionDayCount !== undefined && (
        <>
          <TextField
            name={`${name}.codeReference`}
            label={t('inspections.fields.codeReference')}
            isOptional
          />
          <DateTimeField
            name={`${name}.deadline`}
            mode="date"
            label={t('inspections.fields.deadline')}
            hint={t('inspections.form.defaultDeadline', { count: target.correctionDayCount })}
            isOptional
          />
        </>
      )}
      {severity.value === 'major' && (
        <>
          {target.failureFields}
          <Notice tone="error" message={target.describeFailure(details)} />
        </>
      )}
    </>
  );
}
