import { memo, type ReactNode } from 'react';
import { TwoColumns } from '../../../components/common/TwoColumns';
import { useIsWideEnough } from '../../../hooks/useLayoutSize';
import type { Dashboard } from '../../../services/dashboard';
import { OfferCard } from '../../replacements/components/OfferCard';
import { SetupSteps } from './SetupSteps';
import { Widget } from './Widget';

/**
 * First steps and offers come before the widgets. Wide screens alternate between two columns.
 * Memoized, since the screen renders each time that it is covered or shown.
 */
export const WidgetGrid = memo(function WidgetGrid({
  dashboard,
}: {
  dashboard: Dashboard;
}): ReactNode {
  const hasTwoColumns = useIsWideEnough('twoColumns');
  const { setup, pendingOffers, widgets, data } = dashboard;
  const blocks = [
    ...(setup ? [<SetupSteps key="setup" progress={setup} />] : []),
    ...pendingOffers.items.map(offer => <OfferCard key={offer.id} replacement={offer} />),
    ...widgets.map(name => <Widget key={name} name={name} data={data[name]} />),
  ];

  if (!hasTwoColumns) return blocks;
  return (
    <TwoColumns
      first={blocks.filter((_, index) => index % 2 === 0)}
      second={blocks.filter((_, index) => index % 2 === 1)}
    />
  );
});
