import type { Database } from '../platform/db/database';
import { initFact } from '../platform/db/installation';

const MISMATCH = {
  demo: 'This database holds real data, so the demo will not run on it. Give the demo a folder of its own.',
  real: "This database holds the demo's sample data. Choose another DATA_DIR for real use.",
};

/** Marks a new database, and refuses one that is marked for the other use. */
export async function claimPurpose(
  database: Database,
  purpose: keyof typeof MISMATCH,
) {
  if ((await initFact(database, 'purpose', purpose)) !== purpose) {
    throw new Error(MISMATCH[purpose]);
  }
}
