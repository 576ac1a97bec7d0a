import type { Period } from '@guard/core/periods/periodBook';
import type { TimesheetFilter } from '@guard/core/schemas/timesheet';
import type { Db } from '../../../platform/db/types';
import { LANDSCAPE, type Pen } from '../../../platform/pdf/pen';
import type { Form } from '../../../platform/pdf/writePdf';
import { byName, placesOf } from '../../../records/timesheetRows';
import type { Api } from '../../api';
import { rowsWithLines } from '../batches';
import { timeRecordForms } from '../dtr/timeRecord';
import { documentOf, type DatedLetterhead } from '../letterhead';
import {
  drawFields,
  drawLetterhead,
  drawSignatures,
  signaturesTop,
} from '../pdf/frame';
import { hoursGrid } from './hoursGrid';
import { postRecordOf } from './postRecord';
import { unmannedList } from './unmannedList';

interface Post {
  id: string;
  name: string;
  client: string;
}

/** As the lines name them, since a lock freezes those. */
async function postsIn(db: Db, filter: TimesheetFilter) {
  const posts = new Map<string, Post>();
  for await (const { lines } of rowsWithLines(db, filter)) {
    for (const { postId: id, pricing } of lines) {
      posts.set(id, { id, name: pricing.postName, client: pricing.client });
    }
  }
  return [...posts.values()].sort(byName);
}

async function eachClient(db: Db, filter: TimesheetFilter) {
  const { period, client, postId } = filter;
  return client || postId
    ? [filter]
    : (await placesOf(db, period)).clients.map(name => ({
        period,
        client: name,
      }));
}

/** For each client, a sheet per post and then the guards' time records. It never has money. */
export function clientPack(
  api: Api,
  period: Period,
  letterhead: DatedLetterhead,
  filter: TimesheetFilter,
) {
  const db = api.database.read;

  async function postSheet(pen: Pen, post: Post): Promise<Form> {
    const { guards, unmanned } = await postRecordOf(api, period, post.id);
    return {
      page: LANDSCAPE,
      drawFrame() {
        drawLetterhead(pen, LANDSCAPE, 'Post Summary', letterhead);
        drawFields(pen, LANDSCAPE, 100, {
          CLIENT: post.client,
          POST: post.name,
        });
        drawSignatures(pen, LANDSCAPE);
      },
      top: 124,
      bottom: signaturesTop(LANDSCAPE),
      blocks: [
        ...(await hoursGrid(pen, period, guards)),
        ...unmannedList(pen, period.timezone, unmanned),
      ],
    };
  }

  return documentOf('Client’s Pack', letterhead, async function* (pen) {
    const timeRecordOf = timeRecordForms(pen, period, letterhead);
    for (const ofClient of await eachClient(db, filter)) {
      for (const post of await postsIn(db, ofClient)) {
        yield postSheet(pen, post);
      }
      for await (const record of rowsWithLines(db, ofClient)) {
        yield timeRecordOf(record);
      }
    }
  });
}
