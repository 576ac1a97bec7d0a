import { memberCalls } from '@guard/core/api/members';
import { IMPORT_MAX_BASE64_LENGTH } from '@guard/core/schemas/guardImport';
import { isUniqueViolation } from '../../../platform/db/uniqueViolation';
import { refusal } from '../../../platform/http/errors';
import {
  DEFAULT_BODY_LIMIT,
  type RouteInput,
} from '../../../platform/http/route';
import { createSemaphore } from '../../../platform/scheduling/semaphore';
import { detailsOf, recordAudit } from '../../../records/audit';
import type { Api } from '../../api';
import { planImport } from './planImport';
import { readList } from './readList';
import { membersEditedSince } from './revision';

const changedMeanwhile = () =>
  refusal(
    'changed',
    'A colleague has just changed a guard in this list, so nothing was saved. Look at the changes again.',
  );

export function registerImportRoute({ act, database, clock }: Api) {
  /** A large list takes much memory. */
  const reading = createSemaphore();

  const plan = ({ body, caller }: RouteInput<typeof memberCalls.import>) =>
    reading.run(async () => {
      const list = await readList(Buffer.from(body.fileBase64, 'base64'));
      return planImport(database.read, caller, list, clock.now());
    }, caller.agencyId);

  act(
    memberCalls.import,
    async (tx, { body, caller, now, prepared: { report, concerns, save } }) => {
      const { added, updated, problemCount, revision } = report;
      if (body.dryRun) {
        return report;
      }
      if (problemCount > 0 || added + updated === 0) {
        return { ...report, added: 0, updated: 0, changes: [] };
      }
      const seen = Math.min(body.revision ?? revision, revision);
      const edited = await membersEditedSince(tx, caller.agencyId, seen);
      if (edited.some(concerns)) {
        throw changedMeanwhile();
      }
      // A sign-in name that was free may have been taken since, in any agency.
      await save(tx).catch((error: unknown) => {
        throw isUniqueViolation(error) ? changedMeanwhile() : error;
      });
      await recordAudit(tx, caller, {
        at: now,
        action: 'member.imported',
        subjectId: caller.agencyId,
        subject: body.fileName,
        details: detailsOf({ added, updated }),
      });
      return report;
    },
    plan,
    { bodyLimit: IMPORT_MAX_BASE64_LENGTH + DEFAULT_BODY_LIMIT },
  );
}
