import { readTogether } from '../../platform/db/readTogether';
import { writeTogether } from '../../platform/db/writeTogether';
import { ApiError, refusal } from '../../platform/http/errors';
import { isJpeg } from '../../platform/storage/jpeg';
import { stagePhoto } from '../../records/keptPhotos';
import type { Api } from '../api';
import { type Answer, loadReviewer, type SentEvent } from './reviewEvents';
import {
  keepsAttempt,
  type Outcome,
  type StagedEvent,
  storeEvents,
} from './storeEvents';

/** Pings wait behind a job, and each clock-out reads its whole trail. */
const EVENTS_PER_JOB = 16;

/** Events that wait together are reviewed by one read, and stored by one job. */
export function createEventIntake({ database, clock, photos }: Api) {
  const previewer = readTogether((events: SentEvent[]) =>
    loadReviewer(database.read, events, clock.now()),
  );
  const store = writeTogether(
    (job, scope) => database.write(job, scope),
    (tx, events: StagedEvent[]) => storeEvents(tx, events, clock.now()),
    { maxSize: EVENTS_PER_JOB, agencyOf: event => event.caller.agencyId },
  );

  async function answerTo(sent: SentEvent): Promise<Answer> {
    // Reviewed before the write as well, so that a refused event costs no sync.
    const preview = (await previewer(sent))(sent);
    if ('answer' in preview) {
      if (!(preview.answer instanceof ApiError)) {
        // The phone will now forget the event, so its twin's commit must be on disk.
        await database.flush();
      }
      return preview.answer;
    }
    const jpeg = Buffer.from(sent.upload.selfieBase64, 'base64');
    if (!isJpeg(jpeg)) {
      return refusal(
        'invalid',
        'The selfie is not a whole JPEG picture.',
        'selfieBase64',
      );
    }
    if (preview.fault && !(await keepsAttempt(database.read, preview))) {
      return preview.fault;
    }

    const selfie = await stagePhoto({ database, photos }, jpeg);
    let outcome: Outcome | undefined;
    try {
      outcome = await store({ selfie, ...sent });
      return outcome.answer;
    } finally {
      await selfie.finish({ isKnownNamed: outcome?.isNew });
    }
  }

  return async (sent: SentEvent) => {
    const answer = await answerTo(sent);
    if (answer instanceof ApiError) {
      throw answer;
    }
    return answer;
  };
}
