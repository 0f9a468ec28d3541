import { fileURLToPath } from 'node:url';
import { Cli } from 'kysely-codegen';
import { exitWithError } from '../src/config.ts';
import { createMigratedDatabase, dropDatabase, getDatabaseUrl } from './databases.ts';

const databaseName = await createMigratedDatabase().catch(exitWithError);
try {
  await new Cli().generate({
    url: getDatabaseUrl(databaseName),
    dialect: 'postgres',
    camelCase: true,
    includePattern: 'public.*',
    // These match the type parsers in src/db/database.ts.
    typeMapping: { date: 'string', int8: 'number', numeric: 'number' },
    outFile: fileURLToPath(new URL('../src/db/schema.generated.ts', import.meta.url)),
  });
} finally {
  await dropDatabase(databaseName);
}
