import { randomUUID } from 'node:crypto';
import type { Aor } from '@guard/core/geofence/aor';
import { aorSchema } from '@guard/core/schemas/aor';
import type { AuditAction, AuditDetail } from '@guard/core/schemas/audit';
import type { NewPost, Post, PostChange } from '@guard/core/schemas/post';
import { postChanged } from '../../derived/changes';
import { searchColumns } from '../../platform/db/search';
import { toBit, type Tx } from '../../platform/db/types';
import { validate } from '../../platform/http/validate';
import { detailsOf, recordAudit, type Actor } from '../../records/audit';
import { recordAor } from '../../records/posts';

const storedAor = (fields: object) =>
  JSON.stringify(validate(aorSchema, fields));

/** An AOR as the audit trail shows it. */
function describeAor(aor: Aor) {
  const points = aor.shape === 'circle' ? [aor.center] : aor.polygon;
  const listed = points.map(({ lat, lng }) => `${lat}, ${lng}`).join('; ');
  return aor.shape === 'circle' ? `${listed} (${aor.radiusM} m)` : listed;
}

const auditedValues = (post: NewPost) => ({
  name: post.name,
  client: post.client,
  type: post.type,
  roundTheClock: post.roundTheClock,
  aor: describeAor(post),
});

const columnsOf = (post: NewPost) => ({
  name: post.name,
  client: post.client,
  type: post.type,
  roundTheClock: toBit(post.roundTheClock ?? false),
  aor: storedAor(post),
  ...searchColumns(post.name, post.client),
});

export async function createPost(
  tx: Tx,
  actor: Actor,
  post: NewPost,
  now: number,
) {
  const id = randomUUID();
  const { agencyId } = actor;
  const columns = columnsOf(post);
  await tx
    .insertInto('posts')
    .values({ id, agencyId, ...columns, active: 1, createdAt: now })
    .execute();
  // The first AOR also covers all earlier time.
  await recordAor(tx, id, columns.aor, 0);
  await postChanged(tx, { id, agencyId }, now);
  await recordAudit(tx, actor, {
    at: now,
    action: 'post.created',
    subjectId: id,
    subject: post.name,
    details: detailsOf(auditedValues(post)),
  });
  return id;
}

export async function changePost(
  tx: Tx,
  actor: Actor,
  before: Post,
  change: PostChange,
  now: number,
) {
  const { id } = before;
  // New corners alone, or a new centre alone, say which shape is meant.
  const isPolygon = Boolean(change.polygon);
  const isCircle = Boolean(change.center ?? change.radiusM);
  const drawn = isPolygon ? 'polygon' : 'circle';
  const shape = isPolygon === isCircle ? before.shape : drawn;
  const merged = { ...before, shape, ...change };
  const after = { ...merged, ...validate(aorSchema, merged) } as Post;
  const columns = columnsOf(after);
  const audit = (action: AuditAction, details?: AuditDetail[]) =>
    recordAudit(tx, actor, {
      at: now,
      action,
      subjectId: id,
      subject: after.name,
      details,
    });

  await tx
    .updateTable('posts')
    .set({ ...columns, active: toBit(after.active) })
    .where('id', '=', id)
    .execute();
  if (columns.aor !== storedAor(before)) {
    await recordAor(tx, id, columns.aor, now);
  }
  await postChanged(tx, after, now);

  const details = detailsOf(auditedValues(after), auditedValues(before));
  if (details.length > 0) {
    await audit('post.changed', details);
  }
  if (after.active !== before.active) {
    await audit(after.active ? 'post.reactivated' : 'post.deactivated');
  }
}
