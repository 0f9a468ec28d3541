import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/QueryView';
import { useSwapOptions } from '../../hooks/swaps';
import { Screen } from '../../layout/Screen';
import { useRouteParams } from '../../navigation/hooks';
import { SwapOptionList } from './components/SwapOptionList';

export default function NewSwapScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useSwapOptions(useRouteParams<'NewSwap'>().offeredAssignmentId);
  return (
    <Screen title={t('swaps.propose.title')} width="narrow" containsList>
      <QueryView query={query}>{swapOptions => <SwapOptionList {...swapOptions} />}</QueryView>
    </Screen>
  );
}
