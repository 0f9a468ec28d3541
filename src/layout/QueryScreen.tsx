import type { ReactNode } from 'react';
import { getUsableData, QueryPlaceholder, type QueryState } from '../components/QueryView';
import { Screen } from './Screen';

interface QueryScreenProps<Data> {
  /** The title until the record has loaded. */
  title: string;
  query: QueryState<Data>;
  /** Renders the whole screen, header included. */
  children(data: Data): ReactNode;
}

/** For a detail or edit screen whose header depends on the record. */
export function QueryScreen<Data>({ title, query, children }: QueryScreenProps<Data>): ReactNode {
  const data = getUsableData(query);
  if (data !== undefined) return children(data);
  return (
    <Screen title={title}>
      <QueryPlaceholder query={query} />
    </Screen>
  );
}
