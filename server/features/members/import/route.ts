import { memberCalls } from '@guard/core/api/members';
import { IMPORT_MAX_BASE64_LENGTH } from '@guard/core/schemas/guardImport';
import { SIGN_IN_FIELDS, type SignInField } from '@guard/core/schemas/member';
import { type List, prepareForList } from '../../../platform/db/prepared';
import type { Tx } from '../../../platform/db/types';
import { refusal } from '../../../platform/http/errors';
import {
  DEFAULT_BODY_LIMIT,
  type RouteInput,
} from '../../../platform/http/route';
import { createSemaphore } from '../../../platform/scheduling/semaphore';
import { detailsOf, recordAudit } from '../../../records/audit';
import type { Api } from '../../api';
import { type ImportPlan, planImport } from './planImport';
import { finishImport, firstStepOf, queueSteps } from './queuedSteps';
import { readList } from './readList';
import { membersEditedSince } from './revision';

type Input = RouteInput<typeof memberCalls.import>;

const holdersBy = (field: SignInField) =>
  prepareForList('text', (db, names: List<string>) =>
    db.selectFrom('members').select('id').where(field, 'in', names),
  );
const HOLDERS = { mobile: holdersBy('mobile'), email: holdersBy('email') };

async function isOutdated(tx: Tx, { body, caller }: Input, plan: ImportPlan) {
  const { revision } = plan.report;
  const seen = Math.min(body.revision ?? revision, revision);
  const edited = await membersEditedSince(tx, caller.agencyId, seen);
  // A sign-in name that was free may have been taken since, in any agency.
  for (const field of SIGN_IN_FIELDS) {
    const holders = await HOLDERS[field](tx, plan.newNames[field]);
    if (holders.some(({ id }) => !plan.concerns({ id, employeeKey: null }))) {
      return true;
    }
  }
  return (
    edited.some(plan.concerns) || !!(await firstStepOf(tx, caller.agencyId))
  );
}

async function accept(tx: Tx, input: Input, plan: ImportPlan, now: number) {
  const { body, caller } = input;
  const { report } = plan;
  const { added, updated, problemCount } = report;
  if (body.dryRun) {
    return report;
  }
  if (problemCount > 0 || added + updated === 0) {
    return { ...report, added: 0, updated: 0, changes: [] };
  }
  if (await isOutdated(tx, input, plan)) {
    throw refusal(
      'changed',
      'A colleague has just changed a guard in this list, so nothing was saved. Look at the changes again.',
    );
  }
  await queueSteps(tx, caller.agencyId, plan.steps);
  await recordAudit(tx, caller, {
    at: now,
    action: 'member.imported',
    subjectId: caller.agencyId,
    subject: body.fileName,
    details: detailsOf({ added, updated }),
  });
  return report;
}

export function registerImportRoute({ act, database, clock }: Api) {
  /** A large list takes much memory. */
  const reading = createSemaphore();

  const plan = ({ body, caller }: Input) =>
    reading.run(async () => {
      const list = await readList(Buffer.from(body.fileBase64, 'base64'));
      return planImport(database.read, caller, list, clock.now());
    }, caller.agencyId);

  act.around(
    memberCalls.import,
    async (input, once) => {
      const { agencyId } = input.caller;
      const planned = await plan(input);
      const report = await database.write(
        tx => once(tx, () => accept(tx, input, planned, clock.now())),
        // Sign-in names are unique across agencies, and no index holds the queued ones.
        input.body.dryRun ? agencyId : undefined,
      );
      await finishImport(database, agencyId);
      return report;
    },
    { bodyLimit: IMPORT_MAX_BASE64_LENGTH + DEFAULT_BODY_LIMIT },
  );
}
