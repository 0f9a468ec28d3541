import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { TextField } from '../../../components/forms/TextField';
import { useCreateDepartment } from '../../../hooks/departments';
import { useForm, type Form } from '../../../hooks/useForm';
import { getLanguage } from '../../../i18n';
import { useSessionStore } from '../../../store/sessionStore';
import { nameField } from '../../../utils/validation';
import { provinceField, ProvinceField } from './ProvinceField';

const newDepartmentSchema = z.object({
  name: nameField,
  province: provinceField,
  stationName: nameField,
  displayName: nameField,
});

export function useNewDepartmentForm(): Form<z.input<typeof newDepartmentSchema>> {
  const createDepartment = useCreateDepartment();
  const displayName = useSessionStore(
    state => state.account?.memberships[0]?.member.displayName ?? '',
  );
  return useForm({
    schema: newDepartmentSchema,
    initialValues: { name: '', province: 'QC', stationName: '', displayName },
    onSubmit: values => createDepartment.mutateAsync({ ...values, language: getLanguage() }),
  });
}

export function NewDepartmentFields(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        name="name"
        label={t('departments.name')}
        placeholder={t('departments.namePlaceholder')}
      />
      <ProvinceField />
      <TextField
        name="stationName"
        label={t('departments.firstStationName')}
        placeholder={t('departments.firstStationPlaceholder')}
      />
      <TextField
        name="displayName"
        label={t('departments.ownName')}
        autoComplete="name"
        autoCapitalize="words"
      />
    </>
  );
}
