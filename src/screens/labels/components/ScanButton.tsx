import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/common/IconButton';
import { useAppNavigation } from '../../../navigation/hooks';

export function ScanButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon="barcode-scan"
      label={t('labels.scan.title')}
      onPress={() => navigation.navigate('Scan')}
    />
  );
}
