import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ChipGroup } from '../../../components/common/Chip';
import { DateTimeField } from '../../../components/forms/DateTimeField';
import { DocumentField } from '../../../components/forms/DocumentField';
import { FormSection } from '../../../components/forms/FormSection';
import { SelectField } from '../../../components/forms/SelectField';
import { TextField } from '../../../components/forms/TextField';
import { QueryView } from '../../../components/QueryView';
import { ListSkeleton } from '../../../components/skeletons/ListSkeleton';
import { useSaveCertification } from '../../../hooks/certifications';
import { useActiveCourses } from '../../../hooks/courses';
import { useActiveMembers } from '../../../hooks/members';
import { useToday } from '../../../hooks/useDepartmentTime';
import { useForm } from '../../../hooks/useForm';
import { useMembership } from '../../../hooks/useMembership';
import { i18n } from '../../../i18n';
import { FormScreen } from '../../../layout/FormScreen';
import type { Certification, CertificationInput } from '../../../services/certifications';
import { showToast } from '../../../services/toast';
import type { CalendarDate } from '../../../utils/calendarDate';
import { canManageMember } from '../../../utils/permissions';
import { joinDetails, normalizeSearchText } from '../../../utils/text';
import { allowEmptyField, dateField, nameField, requireField } from '../../../utils/validation';
import { createPastDateField } from '../formFields';

function createCertificationSchema(
  today: CalendarDate,
): z.ZodType<
  CertificationInput,
  Record<'memberId' | 'name' | 'issuedOn' | 'expiresOn' | 'documentKey', string>
> {
  return z
    .object({
      memberId: requireField(z.string()),
      name: nameField,
      issuedOn: createPastDateField(today),
      expiresOn: allowEmptyField(dateField),
      documentKey: allowEmptyField(z.string()),
    })
    .refine(({ issuedOn, expiresOn }) => expiresOn === null || expiresOn >= issuedOn, {
      path: ['expiresOn'],
      error: i18n.t('training.errors.certification_expires_before_issue'),
    });
}

interface CertificationFormProps {
  title: string;
  /** With an `id`, the form edits that certification. */
  initial: Partial<Certification>;
  isNameFixed: boolean;
  onSaved(certification: Certification): void;
}

export function CertificationForm({
  title,
  initial,
  isNameFixed,
  onSaved,
}: CertificationFormProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { member: viewer } = useMembership();
  const membersQuery = useActiveMembers();
  const courses = useActiveCourses();
  const saveCertification = useSaveCertification();
  const form = useForm({
    schema: createCertificationSchema(today),
    initialValues: {
      memberId: initial.memberId ?? '',
      name: initial.name ?? '',
      issuedOn: initial.issuedOn ?? today,
      expiresOn: initial.expiresOn ?? '',
      documentKey: initial.documentKey ?? '',
    },
    onSubmit: async values => {
      const saved = await saveCertification.mutateAsync({ ...values, id: initial.id });
      showToast({ message: t('training.certifications.saved') });
      onSaved(saved);
    },
  });

  const { name, memberId } = form.values;
  const validityMonths = courses.find(
    course => normalizeSearchText(course.name) === normalizeSearchText(name.trim()),
  )?.validityMonths;
  const memberOptions = (membersQuery.data ?? [])
    .filter(member => canManageMember(viewer, member))
    .map(({ id, displayName, rank, employeeNumber }) => ({
      value: id,
      label: displayName,
      description: joinDetails(rank, employeeNumber),
    }));

  return (
    <FormScreen
      title={title}
      subtitle={
        initial.memberName ?? memberOptions.find(option => option.value === memberId)?.label
      }
      form={form}
      submitLabel={t('common.save')}
    >
      <FormSection title={isNameFixed ? name : t('training.certifications.one')}>
        {initial.memberId === undefined && (
          <QueryView query={membersQuery} skeleton={<ListSkeleton rowCount={1} />}>
            {() => (
              <SelectField
                name="memberId"
                label={t('training.fields.member')}
                options={memberOptions}
              />
            )}
          </QueryView>
        )}
        {!isNameFixed && <TextField name="name" label={t('training.fields.certificationName')} />}
        {!isNameFixed && name === '' && courses.length > 0 && (
          <ChipGroup
            label={t('training.tabs.courses')}
            options={courses.map(course => ({ value: course.name, label: course.name }))}
            selectedValues={[]}
            onPress={value => void form.setFieldValue('name', value)}
          />
        )}
        {!initial.trainingRecordId && (
          <DateTimeField name="issuedOn" mode="date" label={t('training.fields.issuedOn')} />
        )}
        <DateTimeField
          name="expiresOn"
          mode="date"
          label={t('training.fields.expiresOn')}
          hint={
            validityMonths
              ? t('training.fields.defaultExpiryHint', { count: validityMonths })
              : t('training.fields.validityHint')
          }
          isOptional
        />
        <DocumentField name="documentKey" label={t('training.fields.document')} isOptional />
      </FormSection>
    </FormScreen>
  );
}
