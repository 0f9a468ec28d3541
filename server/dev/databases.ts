import { randomUUID } from 'node:crypto';
import { config as loadEnvironmentFile } from 'dotenv';
import pg from 'pg';
import { pino } from 'pino';
import { connectDatabase } from '../src/db/database.ts';
import { migrateDatabase } from '../src/db/migrate.ts';

loadEnvironmentFile({ path: new URL('../.env', import.meta.url), quiet: true });

const SERVER_URL = process.env.DATABASE_URL ?? 'postgres://localhost:5432';
const DUPLICATE_DATABASE = '42P04';

export const silentLogger = pino({ level: 'silent' });

/** The URL of `databaseName` on the PostgreSQL server that DATABASE_URL points to. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(SERVER_URL);
  url.pathname = databaseName;
  return url.href;
}

async function runMaintenanceStatement(statement: string): Promise<void> {
  const { pool } = await connectDatabase(getDatabaseUrl('postgres'), silentLogger);
  await pool.query(statement).finally(() => pool.end());
}

export async function ensureDatabase(databaseName: string, template = 'template0'): Promise<void> {
  try {
    await runMaintenanceStatement(
      `CREATE DATABASE ${pg.escapeIdentifier(databaseName)}
       TEMPLATE ${pg.escapeIdentifier(template)} ENCODING 'UTF8'`,
    );
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === DUPLICATE_DATABASE)) throw error;
  }
}

export function dropDatabase(databaseName: string): Promise<void> {
  return runMaintenanceStatement(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(databaseName)}`);
}

/** Returns the name of a new database, empty or copied from `template`. The caller drops it. */
export async function createTemporaryDatabase(template?: string): Promise<string> {
  const databaseName = `tocsin_test_${randomUUID().replaceAll('-', '')}`;
  await ensureDatabase(databaseName, template);
  return databaseName;
}

export async function createMigratedDatabase(): Promise<string> {
  const databaseName = await createTemporaryDatabase();
  const database = await connectDatabase(getDatabaseUrl(databaseName), silentLogger);
  await migrateDatabase(database, silentLogger).finally(() => database.pool.end());
  return databaseName;
}
