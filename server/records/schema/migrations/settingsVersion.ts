import type { Tx } from '../../../platform/db/types';
import { counter } from './columns';

export const addSettingsVersion = (tx: Tx) =>
  tx.schema
    .alterTable('agencies')
    .addColumn('settingsVersion', 'integer', counter)
    .execute();
