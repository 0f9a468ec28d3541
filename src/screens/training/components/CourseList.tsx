import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import { EmptyState } from '../../../components/EmptyState';
import { QueryList } from '../../../components/QueryList';
import { useCourses } from '../../../hooks/courses';
import { useRanks } from '../../../hooks/ranks';
import { useSkillNameLookup } from '../../../hooks/skills';
import { useMembership } from '../../../hooks/useMembership';
import { useAppNavigation } from '../../../navigation/hooks';
import type { Course } from '../../../services/courses';
import { joinDetails } from '../../../utils/text';
import { useTrainingActions } from '../useTrainingActions';

function CourseRow({ course }: { course: Course }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isAdministrator = useMembership().member.role === 'admin';
  const { data: ranks = [] } = useRanks();
  const getSkillName = useSkillNameLookup();
  const { validityMonths, scopeRankIds, scopeSkills } = course;
  const scopeNames = [
    ...ranks.filter(rank => scopeRankIds.includes(rank.id)).map(rank => rank.name),
    ...scopeSkills.map(getSkillName),
  ];
  const validity = validityMonths
    ? t('training.courses.validity', { count: validityMonths })
    : t('training.certifications.noExpiry');
  const isScoped = scopeRankIds.length + scopeSkills.length > 0;
  const scope = isScoped
    ? t('training.courses.scope', { names: scopeNames.join(', ') || t('common.none') })
    : t('training.courses.everyone');

  return (
    <ListRow
      leading={<IconTile icon="book-open-variant-outline" />}
      title={course.name}
      subtitle={joinDetails(validity, course.mandatory && scope)}
      onPress={
        isAdministrator
          ? () => navigation.navigate('EditCourse', { courseId: course.id })
          : undefined
      }
    />
  );
}

export function NoCoursesState(): ReactNode {
  const { t } = useTranslation();
  const { addCourse } = useTrainingActions();
  return (
    <EmptyState
      icon="school-outline"
      title={t('training.courses.emptyTitle')}
      message={t(addCourse ? 'training.courses.emptyMessage' : 'training.courses.emptyReadOnly')}
      action={addCourse && { ...addCourse, label: t('training.courses.addFirst') }}
    />
  );
}

export function CourseList(): ReactNode {
  const { t } = useTranslation();
  const courses = useCourses();

  function getGroupTitle({ archived, mandatory }: Course): string {
    if (archived) return t('training.courses.groups.archived');
    return t(mandatory ? 'training.courses.groups.mandatory' : 'training.courses.groups.optional');
  }

  return (
    <QueryList
      query={courses}
      emptyState={<NoCoursesState />}
      getGroupTitle={getGroupTitle}
      renderRow={course => <CourseRow course={course} />}
    />
  );
}
