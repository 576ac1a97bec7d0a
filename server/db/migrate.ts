import type { DialectWords } from './dialect';
import { createAccountTables } from './migrations/accounts';
import { createEvidenceTables } from './migrations/evidence';
import { createPayrollTables } from './migrations/payroll';
import { createRosterTables } from './migrations/roster';
import { indexRowSums } from './migrations/rowSums';
import { addSettingsVersion } from './migrations/settingsVersion';
import type { Db } from './tables';

export type MigrationStep = (tx: Db, words: DialectWords) => Promise<void>;

/** The steps of each version, oldest first. A released version is never edited. */
const VERSIONS: MigrationStep[][] = [
  [
    createAccountTables,
    createRosterTables,
    createEvidenceTables,
    createPayrollTables,
  ],
  [addSettingsVersion, indexRowSums],
];

/**
 * Runs as one write job. Kysely's migrator would use no transaction on SQLite,
 * so a crash could leave half a version behind.
 */
export async function migrate(
  tx: Db,
  words: DialectWords,
  upTo = VERSIONS.length,
) {
  await tx.schema
    .createTable('schemaVersions')
    .ifNotExists()
    .addColumn('version', 'integer', column => column.primaryKey())
    .execute();
  const latest = await tx
    .selectFrom('schemaVersions')
    .select('version')
    .orderBy('version', 'desc')
    .executeTakeFirst();
  let version = latest?.version ?? 0;
  if (version > VERSIONS.length) {
    throw new Error(
      `The database is at version ${version}, newer than this program (${VERSIONS.length}). Install the newer release.`,
    );
  }
  for (const steps of VERSIONS.slice(version, upTo)) {
    for (const step of steps) {
      await step(tx, words);
    }
    version += 1;
    await tx.insertInto('schemaVersions').values({ version }).execute();
  }
}
