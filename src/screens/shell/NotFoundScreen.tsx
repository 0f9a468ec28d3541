import type { ReactNode } from 'react';
import { NotFoundState } from '../../components/EmptyState';
import { Screen } from '../../layout/Screen';

export default function NotFoundScreen(): ReactNode {
  return (
    <Screen title="Tocsin" width="narrow">
      <NotFoundState />
    </Screen>
  );
}
