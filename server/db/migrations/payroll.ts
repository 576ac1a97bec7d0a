import type { DialectWords } from '../dialect';
import type { Db } from '../tables';

export async function createPayrollTables(_tx: Db, _words: DialectWords) {}
