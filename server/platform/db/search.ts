import { fold, searchable, searchWords } from '@guard/core/text/search';
import { sql, type SqlBool } from 'kysely';

/** Short enough to fit in a paging cursor. */
const SORT_NAME_LENGTH = 60;

/** The columns by which a named record is ordered and found. */
export const searchColumns = (name: string, ...others: (string | null)[]) => ({
  sortName: [...fold(name)].slice(0, SORT_NAME_LENGTH).join(''),
  searchText: [name, ...others].map(text => searchable(text ?? '')).join(' '),
});

/** True where `column` holds every typed word, each taken as plain text. */
export function holdsWords(column: `${string}.searchText`, typed: string) {
  const tests = searchWords(typed)
    .map(word => `%${word.replace(/[!%_]/g, '!$&')}%`)
    .map(pattern => sql`${sql.ref(column)} like ${pattern} escape '!'`);
  return sql<SqlBool>`(${sql.join(tests, sql` and `)})`;
}
