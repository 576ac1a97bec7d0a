import { Readable } from 'node:stream';
import type { Caller } from '../../platform/http/caller';
import { detailsOf, recordAudit, type AuditNote } from '../../records/audit';
import type { Api } from '../api';

export type Pieces = AsyncIterable<Uint8Array>;

const CHUNK_BYTES = 32_768;

/** Sending and compressing cost about as much for a page as for a dozen. */
async function* inChunks(pieces: Pieces) {
  const held: Uint8Array[] = [];
  let bytes = 0;
  for await (const piece of pieces) {
    held.push(piece);
    bytes += piece.length;
    if (bytes >= CHUNK_BYTES) {
      yield Buffer.concat(held.splice(0));
      bytes = 0;
    }
  }
  yield Buffer.concat(held);
}

/** The reply that streams a file. What staff take goes on the audit trail. */
export async function download(
  { database, clock }: Api,
  caller: Caller,
  note: Pick<AuditNote, 'action' | 'subjectId' | 'subject'>,
  fileName: string,
  pieces: Pieces,
) {
  if (caller.role !== 'guard') {
    const details = detailsOf({ file: fileName });
    await database.write(
      tx => recordAudit(tx, caller, { ...note, at: clock.now(), details }),
      caller.agencyId,
    );
  }
  const content = Readable.from(inChunks(pieces), { objectMode: false });
  return { fileName, content };
}
