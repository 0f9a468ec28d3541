import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../../components/forms/SelectField';
import { QueryView } from '../../../components/QueryView';
import { ListSkeleton } from '../../../components/skeletons/ListSkeleton';
import { useCourseOptions, useCourses } from '../../../hooks/courses';

/** Sets the form's `courseId`. */
export function CourseSelectField(): ReactNode {
  const { t } = useTranslation();
  const coursesQuery = useCourses();
  const options = useCourseOptions();
  return (
    <QueryView query={coursesQuery} skeleton={<ListSkeleton rowCount={1} />}>
      {() => (
        <SelectField
          name="courseId"
          label={t('training.fields.course')}
          hint={options.length === 0 ? t('training.fields.noCourseHint') : undefined}
          options={options}
        />
      )}
    </QueryView>
  );
}
