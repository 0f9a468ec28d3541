import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/common/IconButton';
import type { ImportEntityType } from '../../../services/imports';
import { useImportAction } from '../useImportAction';

/** For the header of a list. */
export function ImportButton({ entityType }: { entityType: ImportEntityType }): ReactNode {
  const { t } = useTranslation();
  const action = useImportAction(entityType);
  return action && <IconButton {...action} label={t('administration.imports.title')} />;
}
