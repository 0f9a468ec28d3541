import type { QueryMeta, UseMutationResult } from '@tanstack/react-query';

export type Mutation<Input, Result = unknown> = UseMutationResult<Result, Error, Input>;

/** A query that a hook reads, and that can also be prefetched for offline use. */
export interface QueryDefinition<Data> {
  /** Starts with the live topic that outdates the query. */
  queryKey: readonly [string, ...unknown[]];
  queryFn(): Promise<Data>;
  meta?: QueryMeta;
}
