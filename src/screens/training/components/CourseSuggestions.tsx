import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../../components/common/Chip';
import { Field } from '../../../components/forms/Field';
import { COURSE_SUGGESTIONS } from '../../../constants/training';
import { useCourses } from '../../../hooks/courses';
import { useSkillOptions } from '../../../hooks/skills';
import { toCourseFormValues, type CourseFormValues } from '../courseForm';

export function CourseSuggestions(): ReactNode {
  const { t } = useTranslation();
  const { values, setValues } = useFormikContext<CourseFormValues>();
  const { data: courses = [] } = useCourses();
  const skillOptions = useSkillOptions();
  const suggestions = COURSE_SUGGESTIONS.map(suggestion => ({
    ...suggestion,
    name: t(`training.suggestions.${suggestion.key}`),
  })).filter(({ name }) => !courses.some(course => course.name === name));
  if (suggestions.length === 0) return null;

  function applySuggestion(name: string): void {
    const suggestion = suggestions.find(candidate => candidate.name === name);
    const linkedSkill = skillOptions.find(option => option.value === suggestion?.skill)?.value;
    void setValues(
      toCourseFormValues({
        ...suggestion,
        linkedSkill,
        mandatory: true,
        scopeSkills: linkedSkill ? [linkedSkill] : [],
      }),
    );
  }

  const label = t('training.suggestions.title');
  return (
    <Field label={label} hint={t('training.suggestions.hint')}>
      <ChipGroup
        label={label}
        options={suggestions.map(({ name }) => ({ value: name, label: name }))}
        selectedValues={[values.name]}
        onPress={applySuggestion}
      />
    </Field>
  );
}
