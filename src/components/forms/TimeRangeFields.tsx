import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { endsNextDay, type TimeRangeValues } from '../../utils/timeRangeForm';
import { Row } from '../common/Row';
import { DateTimeField } from './DateTimeField';

/** Edits the values of `timeRangeFields`: up to 24 hours from a date. */
export function TimeRangeFields(): ReactNode {
  const { t } = useTranslation();
  const { values } = useFormikContext<TimeRangeValues>();
  return (
    <>
      <DateTimeField name="date" mode="date" label={t('training.fields.date')} />
      <Row>
        <DateTimeField name="startTime" mode="time" label={t('training.fields.startTime')} />
        <DateTimeField
          name="endTime"
          mode="time"
          label={t('training.fields.endTime')}
          hint={endsNextDay(values) ? t('training.fields.nextDay') : undefined}
        />
      </Row>
    </>
  );
}
