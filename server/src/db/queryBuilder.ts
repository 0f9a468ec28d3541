import {
  Kysely,
  LimitNode,
  PostgresDialect,
  PostgresQueryCompiler,
  ValueNode,
  type PostgresPool,
  type QueryCompiler,
} from 'kysely';
import { toSnakeCase } from './nameCase.ts';
import type { DB } from './schema.generated.ts';

export interface Connection {
  query(text: string, values: unknown[]): Promise<unknown>;
  release(error?: Error | boolean): void;
}

class Compiler extends PostgresQueryCompiler {
  protected override sanitizeIdentifier(identifier: string): string {
    return super.sanitizeIdentifier(toSnakeCase(identifier));
  }

  /** A reused plan can match a partial index to a literal boolean, but not to a parameter. */
  protected override appendValue(value: unknown): void {
    if (typeof value === 'boolean') this.appendImmediateValue(value);
    else super.appendValue(value);
  }

  /** A reused plan assumes that a parameter in LIMIT keeps a tenth of the rows. */
  protected override visitLimit({ limit }: LimitNode): void {
    super.visitLimit(
      LimitNode.create(ValueNode.is(limit) ? ValueNode.createImmediate(limit.value) : limit),
    );
  }
}

class Dialect extends PostgresDialect {
  override createQueryCompiler(): QueryCompiler {
    return new Compiler();
  }
}

export function createQueryBuilder(acquireConnection: () => Promise<Connection>): Kysely<DB> {
  // Kysely calls the cursor overload of `query` only when its dialect has a cursor class.
  const pool = { connect: acquireConnection, end: async () => {} } as PostgresPool;
  return new Kysely<DB>({ dialect: new Dialect({ pool }) });
}
