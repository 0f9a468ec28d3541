import { useTranslation } from 'react-i18next';
import type { Action } from '../../components/common/Button';
import { useMembership } from '../../hooks/useMembership';
import { useAppNavigation } from '../../navigation/hooks';
import { OFFICER_ROLES } from '../../utils/permissions';

/** Undefined for a role that cannot record activities. */
export function useRecordActivityAction(): Action | undefined {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { member } = useMembership();
  if (!OFFICER_ROLES.includes(member.role)) return undefined;
  return { label: t('activities.record'), onPress: () => navigation.navigate('NewActivity') };
}
