import type { SchemaVersions } from '../../platform/db/migrate';
import { createAccountTables } from './migrations/accounts';
import { addCauses } from './migrations/causes';
import { addClaimsAndDifferences } from './migrations/claims';
import { addClockReadings } from './migrations/clockReadings';
import { addBacklog } from './migrations/backlog';
import { renameCounters } from './migrations/counterNames';
import { createEvidenceTables } from './migrations/evidence';
import { addFaces } from './migrations/faces';
import { refineRates } from './migrations/finerRates';
import { addFlagNotes } from './migrations/flagNotes';
import { createIdempotencyKeys } from './migrations/idempotencyKeys';
import { createImportSteps } from './migrations/importSteps';
import { keepFirstRules } from './migrations/firstRules';
import { addMobiles } from './migrations/mobiles';
import { createPayrollTables } from './migrations/payroll';
import { addPhoneNotes } from './migrations/phoneNotes';
import { keepPingIntervals } from './migrations/pingIntervals';
import { addPresenceChecks } from './migrations/presenceChecks';
import { addPostWatch } from './migrations/postWatch';
import { createPrintedCover } from './migrations/printedCover';
import { createRosterTables } from './migrations/roster';
import { indexRowSums } from './migrations/rowSums';
import { dropSearchSigns } from './migrations/searchSigns';
import { addSettingsVersion } from './migrations/settingsVersion';
import { addWageAreas } from './migrations/wageAreas';
import { addWatch } from './migrations/watch';

/** The steps of each version, oldest first. A released version is never edited. */
export const SCHEMA_VERSIONS: SchemaVersions = [
  [
    createAccountTables,
    createRosterTables,
    createEvidenceTables,
    createPayrollTables,
  ],
  [addSettingsVersion, indexRowSums],
  [
    renameCounters,
    keepFirstRules,
    keepPingIntervals,
    createIdempotencyKeys,
    addClockReadings,
    addPhoneNotes,
    addBacklog,
    addFlagNotes,
    refineRates,
    addClaimsAndDifferences,
    createPrintedCover,
    addWatch,
    addPresenceChecks,
    addFaces,
    addWageAreas,
    addCauses,
    addPostWatch,
    addMobiles,
    dropSearchSigns,
    createImportSteps,
  ],
];
