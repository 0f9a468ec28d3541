import { readFile } from 'node:fs/promises';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import {
  createTemporaryDatabase,
  dropDatabase,
  getDatabaseUrl,
  silentLogger,
} from '../../dev/databases.ts';
import { connectDatabase } from './database.ts';
import { migrateDatabase } from './migrate.ts';

const FIRST_SCHEMA_MIGRATION = '0088_anonymization.sql';
const FIRST_SCHEMA_DATA_URL = new URL('../../test/firstSchemaData.sql', import.meta.url);

let databaseName, database;

beforeEach(async () => {
  databaseName = await createTemporaryDatabase();
  database = await connectDatabase(getDatabaseUrl(databaseName), silentLogger);
});

afterEach(async () => {
  await database.pool.end();
  await dropDatabase(databaseName);
});

async function selectRows(query) {
  return (await database.pool.query(query)).rows;
}

async function readRowsByTable() {
  const tables = await selectRows(
    `SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename NOT LIKE 'kysely%'`,
  );
  const rowsByTable = {};
  for (const { tablename } of tables) {
    rowsByTable[tablename] = await selectRows(`SELECT * FROM ${tablename}`);
  }
  return rowsByTable;
}

async function installFirstSchema() {
  await migrateDatabase(database, silentLogger, FIRST_SCHEMA_MIGRATION);
  await database.pool.query(await readFile(FIRST_SCHEMA_DATA_URL, 'utf8'));
}

test('an upgrade from the first schema keeps every value of every table', async () => {
  await installFirstSchema();
  const original = await readRowsByTable();

  await migrateDatabase(database, silentLogger);
  const upgraded = await readRowsByTable();
  for (const [tableName, rows] of Object.entries(original)) {
    const expectedRows = rows.map(row => expect.objectContaining(row));
    expect(rows, tableName).not.toEqual([]);
    expect(upgraded[tableName], tableName).toEqual(expect.arrayContaining(expectedRows));
  }
});

describe('an incident that was recorded during a station shift', () => {
  beforeEach(async () => {
    await installFirstSchema();
    await database.pool.query('DELETE FROM pay_period_locks');
  });

  async function upgradeAttendees() {
    await migrateDatabase(database, silentLogger);
    return selectRows('SELECT off_duty_minutes FROM activity_attendees');
  }

  test('stops counting twice after the upgrade', async () => {
    expect(await upgradeAttendees()).toEqual([{ off_duty_minutes: 0 }]);
  });

  test('keeps its hours if its pay period is locked', async () => {
    await database.pool.query(`
      INSERT INTO pay_period_locks (department_id, first_date, last_date, start, "end")
      SELECT department_id, start, start, start, "end" FROM activities`);
    expect(await upgradeAttendees()).toEqual([{ off_duty_minutes: null }]);
  });
});

test('a course that was scoped only to a deleted rank is optional after the upgrade', async () => {
  await installFirstSchema();
  await database.pool.query(
    "UPDATE courses SET mandatory = true, scope_skills = '{}', scope_rank_ids = ARRAY[gen_random_uuid()]",
  );
  await migrateDatabase(database, silentLogger);
  expect(await selectRows('SELECT * FROM courses')).toMatchObject([
    { mandatory: false, scope_rank_ids: [] },
  ]);
});

test('processes that start together migrate an empty database', async () => {
  const migrations = Array.from({ length: 3 }, () => migrateDatabase(database, silentLogger));
  const outcomes = await Promise.allSettled(migrations);
  expect(outcomes.flatMap(({ reason }) => reason ?? [])).toEqual([]);
});
