import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormSection } from '../../components/forms/FormSection';
import { SelectField } from '../../components/forms/SelectField';
import { SwitchField } from '../../components/forms/SwitchField';
import { TextField } from '../../components/forms/TextField';
import { useUpdateDepartment } from '../../hooks/departments';
import { useForm } from '../../hooks/useForm';
import { useMembership } from '../../hooks/useMembership';
import { i18n } from '../../i18n';
import { FormScreen } from '../../layout/FormScreen';
import { useAppNavigation } from '../../navigation/hooks';
import type { TimeZone } from '../../services/departments';
import { showToast } from '../../services/toast';
import { listDates } from '../../utils/calendarDate';
import { formatWeekday } from '../../utils/dateFormat';
import type { Option } from '../../utils/options';
import { capitalizeFirstLetter } from '../../utils/text';
import { createNumberField, nameField } from '../../utils/validation';
import { provinceField, ProvinceField } from '../departments/components/ProvinceField';

const ANY_SUNDAY = '2023-01-01';

const settingsFormSchema = z.object({
  name: nameField,
  province: provinceField,
  timeZone: z.string().pipe(z.custom<TimeZone>()),
  weekStartDay: z.string().transform(Number),
  maxWeeklyHours: createNumberField(z.int().min(1).max(168)),
  onCallCountsTowardLimit: z.boolean(),
  replacementApprovalRequired: z.boolean(),
  firefightersCanInspect: z.boolean(),
});

function buildTimeZoneOptions(): Option[] {
  const labels: Record<TimeZone, string> = i18n.t('administration.timeZones', {
    returnObjects: true,
  });
  return Object.entries(labels).map(([value, label]) => ({ value, label }));
}

function buildWeekdayOptions(): Option[] {
  return listDates(ANY_SUNDAY, 7).map((date, weekday) => ({
    value: String(weekday),
    label: capitalizeFirstLetter(formatWeekday(date)),
  }));
}

export default function DepartmentSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { department } = useMembership();
  const updateDepartment = useUpdateDepartment();
  const form = useForm({
    schema: settingsFormSchema,
    initialValues: {
      ...department,
      weekStartDay: String(department.weekStartDay),
      maxWeeklyHours: String(department.maxWeeklyHours),
    },
    onSubmit: async values => {
      await updateDepartment.mutateAsync(values);
      showToast({ message: t('common.saved') });
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      title={t('administration.department.title')}
      form={form}
      submitLabel={t('common.save')}
    >
      <FormSection title={t('administration.department.identity')}>
        <TextField name="name" label={t('departments.name')} />
        <ProvinceField />
        <SelectField
          name="timeZone"
          label={t('administration.department.timeZone')}
          hint={t('administration.department.timeZoneHint')}
          options={buildTimeZoneOptions()}
        />
      </FormSection>
      <FormSection title={t('administration.department.rules')}>
        <SelectField
          name="weekStartDay"
          label={t('administration.department.weekStartDay')}
          options={buildWeekdayOptions()}
        />
        <TextField
          name="maxWeeklyHours"
          label={t('administration.department.maxWeeklyHours')}
          hint={t('administration.department.maxWeeklyHoursHint')}
          inputMode="numeric"
        />
      </FormSection>
      <SwitchField
        name="onCallCountsTowardLimit"
        label={t('administration.department.onCallCounts')}
        hint={t('administration.department.onCallCountsHint')}
      />
      <SwitchField
        name="replacementApprovalRequired"
        label={t('administration.department.approval')}
        hint={t('administration.department.approvalHint')}
      />
      <SwitchField
        name="firefightersCanInspect"
        label={t('administration.department.inspections')}
        hint={t('administration.department.inspectionsHint')}
      />
    </FormScreen>
  );
}
