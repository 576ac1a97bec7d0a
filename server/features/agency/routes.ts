import { agencyCalls } from '@guard/core/api/agency';
import { agencyChanged } from '../../derived/changes';
import { toBit } from '../../platform/db/types';
import { loadAgency, recordLimits } from '../../records/agencies';
import { detailsOf, recordAudit } from '../../records/audit';
import { forgetFaces } from '../../records/faceReferences';
import type { Api } from '../api';

export function registerAgencyRoutes({ route, act, database }: Api) {
  route(agencyCalls.get, ({ caller }) =>
    loadAgency(database.read, caller.agencyId),
  );

  act(agencyCalls.update, async (tx, { body, caller, now }) => {
    const { agencyId } = caller;
    const before = await loadAgency(tx, agencyId);
    const details = detailsOf(body, before);
    if (details.length === 0) {
      return before;
    }
    const compareFaces = toBit((body.compareFaces ?? before.compareFaces)!);
    await tx
      .updateTable('agencies')
      .set({ ...body, compareFaces })
      .where('id', '=', agencyId)
      .execute();
    if (!compareFaces) {
      await forgetFaces(tx, agencyId);
    }
    const agency = await loadAgency(tx, agencyId);
    await recordLimits(tx, agency, now);
    await agencyChanged(
      tx,
      agencyId,
      details.map(({ field }) => field),
    );
    await recordAudit(tx, caller, {
      at: now,
      action: 'agency.changed',
      subjectId: agencyId,
      subject: agency.name,
      details,
    });
    return agency;
  });
}
