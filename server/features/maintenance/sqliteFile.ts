import Sqlite from 'better-sqlite3';

/** Opens a database of any release as it is, with no migration. */
export async function withSqliteFile<Result>(
  file: string,
  work: (connection: Sqlite.Database) => Result | Promise<Result>,
  options: Sqlite.Options = { readonly: true },
) {
  const connection = new Sqlite(file, options);
  try {
    return await work(connection);
  } finally {
    connection.close();
  }
}
