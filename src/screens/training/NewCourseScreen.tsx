import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreateCourse } from '../../hooks/courses';
import { useForm } from '../../hooks/useForm';
import { FormScreen } from '../../layout/FormScreen';
import { useAppNavigation } from '../../navigation/hooks';
import { showToast } from '../../services/toast';
import { CourseFields } from './components/CourseFields';
import { CourseSuggestions } from './components/CourseSuggestions';
import { courseFormSchema, toCourseFormValues } from './courseForm';

export default function NewCourseScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const createCourse = useCreateCourse();
  const form = useForm({
    schema: courseFormSchema,
    initialValues: toCourseFormValues({}),
    onSubmit: async values => {
      await createCourse.mutateAsync(values);
      showToast({ message: t('training.courses.added') });
      navigation.goBack();
    },
  });

  return (
    <FormScreen title={t('training.courses.add')} form={form} submitLabel={t('common.save')}>
      <CourseSuggestions />
      <CourseFields />
    </FormScreen>
  );
}
