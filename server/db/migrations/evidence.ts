import type { DialectWords } from '../dialect';
import type { Db } from '../tables';

export async function createEvidenceTables(_tx: Db, _words: DialectWords) {}
