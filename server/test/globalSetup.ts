import { createMigratedDatabase, dropDatabase } from '../dev/databases.ts';
import { exitWithError } from '../src/config.ts';

/** Migrates one template database, which each test file copies. */
export default async function setUpTemplateDatabase(project) {
  const databaseName = await createMigratedDatabase().catch(exitWithError);
  project.provide('templateDatabase', databaseName);
  return () => dropDatabase(databaseName);
}
