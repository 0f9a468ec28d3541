import { useTranslation } from 'react-i18next';
import type { MenuAction } from '../../components/common/ActionMenu';
import { useMembership } from '../../hooks/useMembership';
import { useAppNavigation } from '../../navigation/hooks';
import type { ImportEntityType } from '../../services/imports';
import { canImport } from '../../utils/importPermissions';

/** Undefined when the member's role cannot import `entityType`. */
export function useImportAction(entityType: ImportEntityType): MenuAction | undefined {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (!canImport(useMembership().member, entityType)) return undefined;
  return {
    icon: 'table-arrow-up',
    label: t('imports.action'),
    onPress: () => navigation.navigate('Import', { entityType }),
  };
}
