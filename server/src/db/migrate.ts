import { readdir, readFile } from 'node:fs/promises';
import { runMigrations } from 'graphile-worker';
import { Migrator, sql, type Migration } from 'kysely';
import type { Logger } from 'pino';
import { createWorkerLogger } from '../jobs/workerLogger.ts';
import type { Database } from './database.ts';

const MIGRATIONS_DIRECTORY = new URL('../../migrations/', import.meta.url);

async function readMigrations(): Promise<Record<string, Migration>> {
  const fileNames = await readdir(MIGRATIONS_DIRECTORY);
  const migrations: Record<string, Migration> = {};
  for (const fileName of fileNames.filter(name => name.endsWith('.sql'))) {
    const script = await readFile(new URL(fileName, MIGRATIONS_DIRECTORY), 'utf8');
    migrations[fileName] = {
      up: async db => {
        await sql.raw(script).execute(db);
      },
    };
  }
  return migrations;
}

/** Applies the pending migrations, or those through `lastName`. Processes may call it concurrently. */
export async function migrateDatabase(
  database: Database,
  logger: Logger,
  lastName?: string,
): Promise<void> {
  await runMigrations({ pgPool: database.pool, logger: createWorkerLogger(logger) });
  const migrator = new Migrator({ db: database.db, provider: { getMigrations: readMigrations } });
  const { error } = await (lastName ? migrator.migrateTo(lastName) : migrator.migrateToLatest());
  if (error) throw new Error('Database migration failed', { cause: error });
}
