import { Kysely, PostgresDialect, type PostgresPool, type QueryCompiler } from 'kysely';
import { camelCaseResultPlugin, SnakeCaseQueryCompiler } from './nameCase.ts';
import type { DB } from './schema.generated.ts';

export interface Connection {
  query(text: string, values: unknown[]): Promise<unknown>;
  release(error?: Error | boolean): void;
}

class SnakeCaseDialect extends PostgresDialect {
  override createQueryCompiler(): QueryCompiler {
    return new SnakeCaseQueryCompiler();
  }
}

export function createQueryBuilder(acquireConnection: () => Promise<Connection>): Kysely<DB> {
  // Kysely calls the cursor overload of `query` only when its dialect has a cursor class.
  const pool = { connect: acquireConnection, end: async () => {} } as PostgresPool;
  return new Kysely<DB>({
    dialect: new SnakeCaseDialect({ pool }),
    plugins: [camelCaseResultPlugin],
  });
}
