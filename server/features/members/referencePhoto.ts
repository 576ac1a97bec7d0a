import { memberCalls } from '@guard/core/api/members';
import { referencesChanged } from '../../derived/changes';
import type { Db, Tx } from '../../platform/db/types';
import { found, notFound, refusal } from '../../platform/http/errors';
import { PHOTO_BODY_LIMIT } from '../../platform/http/route';
import { isJpeg } from '../../platform/storage/jpeg';
import { detailsOf, recordAudit } from '../../records/audit';
import {
  addReference,
  dropReferences,
  loadReferences,
} from '../../records/faceReferences';
import { releasePhoto, writeWithPhoto } from '../../records/keptPhotos';
import {
  findMember,
  loadFullMember,
  type MemberRow,
} from '../../records/members';
import type { Api } from '../api';
import { findManagedMember } from './access';

function decodePhoto(base64: string) {
  const photo = Buffer.from(base64, 'base64');
  if (!isJpeg(photo)) {
    throw refusal(
      'invalid',
      'The photo is not a whole JPEG picture.',
      'photoBase64',
    );
  }
  return photo;
}

async function selfieOf(db: Db, memberId: string, eventId: string) {
  const event = await db
    .selectFrom('attendanceEvents')
    .select('selfiePath')
    .where('id', '=', eventId)
    .where('memberId', '=', memberId)
    .executeTakeFirst();
  return found(event, 'clock-in', 'eventId').selfiePath;
}

/** Makes the photo the member's only reference. */
async function enrol(
  tx: Tx,
  { id: memberId, agencyId }: MemberRow,
  photoPath: string,
  eventId: string | undefined,
  now: number,
) {
  const earlier = await loadReferences(tx, memberId);
  await dropReferences(tx, memberId, earlier);
  await addReference(tx, {
    agencyId,
    memberId,
    photoPath,
    eventId,
    provisional: 0,
  });
  const unconfirmed = earlier.filter(each => each.provisional);
  await referencesChanged(tx, memberId, unconfirmed, now);
}

export function registerReferencePhotoRoutes(api: Api) {
  const { route, act, database, clock, photos } = api;

  act.around(
    memberCalls.setReferencePhoto,
    async (
      { params: { id }, body: { photoBase64, eventId }, caller },
      once,
    ) => {
      let replacedPath: string | null = null;
      const replace = (tx: Tx, photoPath: string) =>
        once(tx, async () => {
          const before = await findManagedMember(tx, caller, id);
          replacedPath = before.referencePhotoPath;
          await enrol(tx, before, photoPath, eventId, clock.now());
          await recordAudit(tx, caller, {
            at: clock.now(),
            action: 'member.photo_changed',
            subjectId: id,
            subject: before.fullName,
            details: detailsOf({ fromClockIn: eventId !== undefined }),
          });
          return loadFullMember(tx, id, clock.now());
        });

      // Checked first as well, so that a refused request costs no sync.
      await findManagedMember(database.read, caller, id);
      const member = await (photoBase64
        ? writeWithPhoto(
            api,
            decodePhoto(photoBase64),
            replace,
            caller.agencyId,
          )
        : database.write(
            async tx => replace(tx, await selfieOf(tx, id, eventId!)),
            caller.agencyId,
          ));
      if (replacedPath) {
        await releasePhoto(api, replacedPath);
      }
      return member;
    },
    { bodyLimit: PHOTO_BODY_LIMIT },
  );

  route(memberCalls.referencePhoto, async ({ params: { id }, caller }) => {
    if (caller.role === 'guard' && id !== caller.memberId) {
      throw notFound('member');
    }
    const member = await findMember(database.read, caller.agencyId, id);
    const path = found(member.referencePhotoPath ?? undefined, 'photo');
    return { content: found(await photos.read(path), 'photo') };
  });
}
