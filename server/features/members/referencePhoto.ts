import { memberCalls } from '@guard/core/api/members';
import type { Db } from '../../platform/db/types';
import { found, notFound, refusal } from '../../platform/http/errors';
import { PHOTO_BODY_LIMIT } from '../../platform/http/route';
import { isJpeg } from '../../platform/storage/jpeg';
import { detailsOf, recordAudit } from '../../records/audit';
import { findMember, loadFullMember } from '../../records/members';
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

export function registerReferencePhotoRoutes(api: Api) {
  const { route, database, clock, photos } = api;

  route(
    memberCalls.setReferencePhoto,
    async ({ params: { id }, body: { photoBase64, eventId }, caller }) => {
      // Checked first as well, so that a refused request leaves no file.
      await findManagedMember(database.read, caller, id);
      const referencePhotoPath = photoBase64
        ? await photos.save(decodePhoto(photoBase64))
        : await selfieOf(database.read, id, eventId!);
      return database.write(async tx => {
        const member = await findManagedMember(tx, caller, id);
        await tx
          .updateTable('members')
          .set({ referencePhotoPath })
          .where('id', '=', id)
          .execute();
        await recordAudit(tx, caller, {
          at: clock.now(),
          action: 'member.photo_changed',
          subjectId: id,
          subject: member.fullName,
          details: detailsOf({ fromClockIn: eventId !== undefined }),
        });
        return loadFullMember(tx, id, clock.now());
      });
    },
    { bodyLimit: PHOTO_BODY_LIMIT },
  );

  route(memberCalls.referencePhoto, async ({ params: { id }, caller }) => {
    if (caller.role === 'guard' && id !== caller.memberId) {
      throw notFound('member');
    }
    const member = await findMember(database.read, caller.agencyId, id);
    const path = found(member.referencePhotoPath ?? undefined, 'photo');
    return { content: await photos.read(path) };
  });
}
