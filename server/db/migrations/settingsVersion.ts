import type { Db } from '../tables';
import { counter } from './columns';

export const addSettingsVersion = (tx: Db) =>
  tx.schema
    .alterTable('agencies')
    .addColumn('settingsVersion', 'integer', counter)
    .execute();
