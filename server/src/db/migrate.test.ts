import { readFile } from 'node:fs/promises';
import { afterEach, beforeEach, expect, test } from 'vitest';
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

test('an upgrade from the first schema keeps every value of every table', async () => {
  await migrateDatabase(database, silentLogger, FIRST_SCHEMA_MIGRATION);
  await database.pool.query(await readFile(FIRST_SCHEMA_DATA_URL, 'utf8'));
  const original = await readRowsByTable();

  await migrateDatabase(database, silentLogger);
  const upgraded = await readRowsByTable();
  for (const [tableName, rows] of Object.entries(original)) {
    const expectedRows = rows.map(row => expect.objectContaining(row));
    expect(rows, tableName).not.toEqual([]);
    expect(upgraded[tableName], tableName).toEqual(expect.arrayContaining(expectedRows));
  }
});

test('processes that start together migrate an empty database', async () => {
  const migrations = Array.from({ length: 3 }, () => migrateDatabase(database, silentLogger));
  const outcomes = await Promise.allSettled(migrations);
  expect(outcomes.flatMap(({ reason }) => reason ?? [])).toEqual([]);
});
