import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NotFoundState } from '../../components/EmptyState';
import { Screen } from '../../layout/Screen';
import { openDestination } from '../../navigation/useNavigationItems';

export default function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title="Tocsin" width="narrow">
      <NotFoundState
        action={{ label: t('common.navigation.goHome'), onPress: () => openDestination('Home') }}
      />
    </Screen>
  );
}
