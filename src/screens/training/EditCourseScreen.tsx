import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/common/Notice';
import { SwitchField } from '../../components/forms/SwitchField';
import { useCourse, useUpdateCourse } from '../../hooks/courses';
import { useForm } from '../../hooks/useForm';
import { FormScreen } from '../../layout/FormScreen';
import { QueryScreen } from '../../layout/QueryScreen';
import { useAppNavigation, useRouteParams } from '../../navigation/hooks';
import type { Course } from '../../services/courses';
import { showToast } from '../../services/toast';
import { CourseFields } from './components/CourseFields';
import { courseFormSchema, toCourseFormValues } from './courseForm';

function EditCourseForm({ course }: { course: Course }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const updateCourse = useUpdateCourse();
  const form = useForm({
    schema: courseFormSchema,
    initialValues: toCourseFormValues(course),
    onSubmit: async values => {
      await updateCourse.mutateAsync({ ...values, id: course.id });
      showToast({ message: t('common.saved') });
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      title={t('training.courses.edit')}
      subtitle={course.name}
      form={form}
      submitLabel={t('common.save')}
    >
      {form.values.validityMonths !== form.initialValues.validityMonths && (
        <Notice tone="warning" message={t('training.courses.validityChange')} />
      )}
      <CourseFields />
      <SwitchField
        name="archived"
        label={t('training.fields.archived')}
        hint={t('training.fields.archivedHint')}
      />
    </FormScreen>
  );
}

export default function EditCourseScreen(): ReactNode {
  const { t } = useTranslation();
  const courseQuery = useCourse(useRouteParams<'EditCourse'>().courseId);
  return (
    <QueryScreen title={t('training.courses.edit')} query={courseQuery}>
      {course => <EditCourseForm course={course} />}
    </QueryScreen>
  );
}
