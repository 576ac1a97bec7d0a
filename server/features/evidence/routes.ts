import { evidenceCalls } from '@guard/core/api/evidence';
import { queueLargeBodies } from '../../platform/http/bodyQueue';
import { found, notFound } from '../../platform/http/errors';
import { fetchPage, mapPage } from '../../platform/http/paging';
import { KB, PHOTO_BODY_LIMIT } from '../../platform/http/route';
import { spareHeaders } from '../../platform/http/spareHeaders';
import {
  findSelfie,
  standingEvents,
  toAttendanceEvent,
  unansweredAttempts,
} from '../../records/events';
import { findShift } from '../../records/shifts';
import type { Api } from '../api';
import { createEventIntake } from './eventIntake';
import { createPingIntake } from './pingIntake';
import { loadShiftTrail, wasAnotherGuards } from '../../records/shiftTrail';
import { storeNotes } from './storeNotes';

/** Fits the most pings that an upload may hold, with room to spare. */
const PINGS_BODY_LIMIT = 1024 * KB;

const parsed = (instant?: string) =>
  instant === undefined ? undefined : Date.parse(instant);

export function registerEvidenceRoutes(api: Api) {
  const { route, photos } = api;
  const { read } = api.database;
  const receiveEvent = createEventIntake(api);
  const receivePings = createPingIntake(api);

  route(
    evidenceCalls.sendEvent,
    async ({ body, caller }) => ({
      ...(await receiveEvent({ caller, upload: body })),
      rosterVersion: caller.rosterVersion,
    }),
    { bodyLimit: PHOTO_BODY_LIMIT },
  );

  route(
    evidenceCalls.sendPings,
    async ({ body, caller, reply }) => {
      const receipt = await receivePings(caller, body.pings);
      // A guard pays for this reply every minute.
      spareHeaders(reply);
      return { ...receipt, rosterVersion: caller.rosterVersion };
    },
    { bodyLimit: PINGS_BODY_LIMIT, ...queueLargeBodies() },
  );

  route(evidenceCalls.sendNotes, async ({ body, caller }) => ({
    ...(await api.database.write(
      tx => storeNotes(tx, caller.memberId, body.notes, api.clock.now()),
      caller.agencyId,
    )),
    rosterVersion: caller.rosterVersion,
  }));

  route(evidenceCalls.events, async ({ params, query, caller }) => {
    const shift = await findShift(read, caller, params.id);
    const events = standingEvents(read).where('shiftKey', '=', shift.key);
    const page = await fetchPage(events, query, {
      by: {
        'events.at': 'integer',
        'events.kind': 'text',
        'events.id': 'text',
      },
    });
    return mapPage(page, event => toAttendanceEvent(shift.id, event));
  });

  route(evidenceCalls.attempts, async ({ params, query, caller }) => {
    const shift = await findShift(read, caller, params.id);
    const attempts = unansweredAttempts(read)
      .innerJoin('members', 'members.id', 'attempts.memberId')
      .selectAll('attempts')
      .select('members.fullName')
      .where('shiftKey', '=', shift.key)
      .$if(caller.role === 'guard', own =>
        own.where('memberId', '=', caller.memberId),
      );
    const page = await fetchPage(attempts, query, {
      by: { 'attempts.at': 'integer', 'attempts.id': 'text' },
    });
    return mapPage(page, attempt => ({
      ...toAttendanceEvent(shift.id, attempt),
      memberId: attempt.memberId,
      memberName: attempt.fullName,
      code: attempt.code,
      reason: attempt.reason,
    }));
  });

  route(evidenceCalls.trail, async ({ params, query, caller }) => {
    const shift = await findShift(read, caller, params.id);
    const { aor, points } = await loadShiftTrail(read, shift, {
      from: parsed(query.from),
      to: parsed(query.to),
    });
    const hidesStrays =
      caller.role === 'guard' && (await wasAnotherGuards(read, shift));
    const visible = points.filter(
      point => !hidesStrays || point.onTrail || point.source !== 'ping',
    );
    return { aor, points: visible };
  });

  route(evidenceCalls.selfie, async ({ params, caller }) => {
    const { memberId, selfiePath } = found(
      await findSelfie(read, caller.agencyId, params.id),
      'selfie',
    );
    if (caller.role === 'guard' && memberId !== caller.memberId) {
      throw notFound('selfie');
    }
    return { content: found(await photos.read(selfiePath), 'selfie') };
  });
}
