import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useShiftTemplate, useUpdateShiftTemplate } from '../../hooks/shiftTemplates';
import { useForm } from '../../hooks/useForm';
import { FormScreen } from '../../layout/FormScreen';
import { QueryScreen } from '../../layout/QueryScreen';
import { useAppNavigation, useRouteParams } from '../../navigation/hooks';
import type { ShiftTemplate } from '../../services/shiftTemplates';
import { showToast } from '../../services/toast';
import { ShiftFields } from '../shifts/components/ShiftFields';
import { templateFormSchema } from './templateForm';

function EditTemplateForm({ template }: { template: ShiftTemplate }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const updateTemplate = useUpdateShiftTemplate();

  const form = useForm({
    schema: templateFormSchema,
    initialValues: template,
    onSubmit: async values => {
      await updateTemplate.mutateAsync({ ...values, id: template.id });
      showToast({ message: t('common.saved') });
      navigation.goBack();
    },
  });

  return (
    <FormScreen title={t('shifts.templates.edit')} form={form} submitLabel={t('common.save')}>
      <ShiftFields isTemplate />
    </FormScreen>
  );
}

export default function EditShiftTemplateScreen(): ReactNode {
  const { t } = useTranslation();
  const templateQuery = useShiftTemplate(useRouteParams<'EditShiftTemplate'>().templateId);
  return (
    <QueryScreen title={t('shifts.templates.edit')} query={templateQuery}>
      {template => <EditTemplateForm template={template} />}
    </QueryScreen>
  );
}
