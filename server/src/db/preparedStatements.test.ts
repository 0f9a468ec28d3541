import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { setUpTestServer } from '../../test/testServer.ts';
import { runInTransaction } from './transaction.ts';

const server = setUpTestServer();

test('a connection prepares at most 600 statements, and still runs the others', async () => {
  const { rows } = await runInTransaction(server.dependencies.database, async db => {
    const queries = Array.from({ length: 700 }, (_, index) => sql`SELECT ${sql.lit(index)}`);
    await Promise.all(queries.map(query => query.execute(db)));
    return sql`SELECT count(*) FROM pg_prepared_statements`.execute(db);
  });

  expect(rows).toEqual([{ count: 600 }]);
});

test('booleans and limits are literals, and any other value is a parameter', () => {
  const query = server.dependencies.database.db
    .selectFrom('members')
    .select('id')
    .where('active', '=', true)
    .where('displayName', '=', 'true')
    .limit(5)
    .compile();

  expect(query).toMatchObject({
    sql: 'select "id" from "members" where "active" = true and "display_name" = $1 limit 5',
    parameters: ['true'],
  });
});

test.each(['1900-01-01T00:00:00.000Z', '2027-11-07T05:30:00.050Z', '2099-12-31T23:59:59.999Z'])(
  'the instant %s is read back unchanged',
  async text => {
    const query = sql`SELECT ${new Date(text)}::timestamptz AS instant`;

    const { rows } = await query.execute(server.dependencies.database.db);

    expect(rows).toEqual([{ instant: new Date(text) }]);
  },
);
