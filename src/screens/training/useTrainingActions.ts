import { useTranslation } from 'react-i18next';
import type { Action } from '../../components/common/Button';
import { useActiveCourses } from '../../hooks/courses';
import { useMembership } from '../../hooks/useMembership';
import { useAppNavigation } from '../../navigation/hooks';
import type { Member } from '../../services/members';
import { canManageMember, OFFICER_ROLES } from '../../utils/permissions';

/** Each action is undefined when the member's role cannot use it, or no course exists for it yet. */
type TrainingActions = Record<
  'addCourse' | 'addCertification' | 'planSession' | 'recordAttendance',
  Action | undefined
>;

export function useTrainingActions(): TrainingActions {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { role } = useMembership().member;
  const isOfficer = OFFICER_ROLES.includes(role);
  const hasCourses = useActiveCourses().length > 0;

  return {
    addCourse:
      role === 'admin'
        ? { label: t('training.courses.add'), onPress: () => navigation.navigate('NewCourse') }
        : undefined,
    addCertification: isOfficer
      ? {
          label: t('training.certifications.add'),
          onPress: () => navigation.navigate('NewCertification'),
        }
      : undefined,
    planSession:
      isOfficer && hasCourses
        ? {
            label: t('training.sessions.add'),
            onPress: () => navigation.navigate('NewTrainingSession'),
          }
        : undefined,
    recordAttendance:
      isOfficer && hasCourses
        ? {
            label: t('training.attendance.record'),
            icon: 'clipboard-check-outline',
            onPress: () => navigation.navigate('Attendance'),
          }
        : undefined,
  };
}

/** Undefined unless the viewer manages `member`, who must be active. */
export function useAddRecordAction(member: Member): Action | undefined {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (!canManageMember(useMembership().member, member) || !member.active) return undefined;
  return {
    label: t('common.add'),
    onPress: () => navigation.navigate('Attendance', { memberId: member.id }),
  };
}
