import type { Ddl } from './ddl';
import type { Tx } from './types';

export type SchemaVersions = ((tx: Tx, ddl: Ddl) => Promise<unknown>)[][];

/**
 * Runs as one write job. Kysely's migrator would use no transaction on SQLite,
 * so a crash could leave half a version behind.
 */
export async function migrate(tx: Tx, ddl: Ddl, versions: SchemaVersions) {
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
  if (version > versions.length) {
    throw new Error(
      `The database is at version ${version}, newer than this program (${versions.length}). Install the newer release.`,
    );
  }
  for (const steps of versions.slice(version)) {
    for (const step of steps) {
      await step(tx, ddl);
    }
    version += 1;
    await tx.insertInto('schemaVersions').values({ version }).execute();
  }
}
