import { chunksOf } from '../../../platform/db/chunks';
import { thumbnailOf } from '../../../platform/faces/picture';
import type { Block } from '../../../platform/pdf/paginate';
import {
  PORTRAIT,
  TINT,
  type Pen,
  SMALL_PRINT,
} from '../../../platform/pdf/pen';
import { createSemaphore } from '../../../platform/scheduling/semaphore';
import type { PhotoStore } from '../../../platform/storage/photoStore';
import type { ShiftEvidence } from './evidence';
import type { Source } from './guardShifts';
import { EVENT_NAMES, FACE_NAMES, sentences, type Times } from './words';

const PER_ROW = 3;
const STEP = PORTRAIT.width / PER_ROW;
const WIDTH = 78;
const HEIGHT = 104;
const CAPTION = { ...SMALL_PRINT, width: STEP - WIDTH - 14, oneOff: true };

/** Decoding shares Node's worker threads with the disk writes that uploads wait for. */
const decoding = createSemaphore();

function captioned(selfie: ShiftEvidence['selfies'][number], times: Times) {
  const { face, reason } = selfie;
  return {
    path: selfie.selfiePath,
    title: EVENT_NAMES[selfie.kind],
    subtitle: times.clock(selfie.at),
    caption: sentences(
      reason && `Refused: ${reason}`,
      selfie.mocked
        ? 'False position'
        : `${selfie.insideAor ? 'Inside' : 'Not placed inside'} the AOR`,
      selfie.queuedOffline === 1 &&
        `Recorded offline, and received on ${times.stamp(selfie.receivedAt)}`,
      face && `Automatic check: ${FACE_NAMES[face.result]}`,
      face?.decidedByName &&
        `${face.decidedByName} says that this is ${face.isGuard ? '' : 'not '}the guard`,
    ),
  };
}

async function drawPhoto(
  pen: Pen,
  photos: PhotoStore,
  path: string,
  x: number,
  y: number,
) {
  const thumbnail = await decoding.run(() =>
    photos.read(path).then(
      jpeg => jpeg && thumbnailOf(jpeg),
      () => null,
    ),
  );
  pen.figure(canvas => {
    canvas.rect(x, y, WIDTH, HEIGHT).fill(TINT);
    if (thumbnail) {
      canvas.image(thumbnail, x, y, {
        fit: [WIDTH, HEIGHT],
        align: 'center',
        valign: 'center',
      });
    }
  });
  if (!thumbnail) {
    const fault = thumbnail === null ? 'Photo unreadable' : 'Photo not on file';
    pen.text(fault, x, y + HEIGHT / 2, {
      ...SMALL_PRINT,
      width: WIDTH,
      align: 'center',
    });
  }
}

/** Each selfie with what was made of it, after the photo that HR has on file. */
export function selfieRows(
  pen: Pen,
  { api, guard }: Source,
  selfies: ShiftEvidence['selfies'],
  times: Times,
): Block[] {
  const photos = selfies.map(selfie => captioned(selfie, times));
  if (photos.length > 0 && guard.referencePhotoPath) {
    photos.unshift({
      path: guard.referencePhotoPath,
      title: 'Reference photo',
      subtitle: 'On file today',
      caption: '',
    });
  }
  return [...chunksOf(photos, PER_ROW)].map(row => ({
    height:
      6 +
      Math.max(
        HEIGHT,
        ...row.map(({ caption }) => 24 + pen.heightOf(caption, CAPTION)),
      ),
    async draw(y) {
      for (const [index, photo] of row.entries()) {
        const x = PORTRAIT.left + index * STEP;
        const textX = x + WIDTH + 6;
        pen.text(photo.title, textX, y + 14, { weight: 'Bold' });
        pen.text(photo.subtitle, textX, y + 25);
        await drawPhoto(pen, api.photos, photo.path, x, y + 6);
        pen.paragraph(photo.caption, textX, y + 30, CAPTION);
      }
    },
  }));
}
