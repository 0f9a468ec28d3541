import type { ReactNode } from 'react';
import { isTemporaryError } from '../services/apiError';
import { ErrorState } from './ErrorState';
import { ListSkeleton } from './skeletons/ListSkeleton';

/** The part of a query result that decides what to show. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch(): unknown;
}

interface QueryPlaceholderProps {
  query: QueryState<unknown>;
  skeleton?: ReactNode;
}

/** Cached data outlasts a temporary error, but not a refusal. */
export function getUsableData<Data>({ data, error }: QueryState<Data>): Data | undefined {
  return error && !isTemporaryError(error) ? undefined : data;
}

export function QueryPlaceholder({
  query,
  skeleton = <ListSkeleton />,
}: QueryPlaceholderProps): ReactNode {
  return query.error ? (
    <ErrorState error={query.error} onRetry={() => query.refetch()} />
  ) : (
    skeleton
  );
}

export interface QueryViewProps<Data> extends QueryPlaceholderProps {
  query: QueryState<Data>;
  children(data: Data): ReactNode;
}

/** Renders a query's skeleton, error or data. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>): ReactNode {
  const data = getUsableData(query);
  return data === undefined ? (
    <QueryPlaceholder query={query} skeleton={skeleton} />
  ) : (
    children(data)
  );
}
