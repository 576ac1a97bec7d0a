import { postCalls } from '@guard/core/api/posts';
import { shiftCalls } from '@guard/core/api/shifts';
import { HOUR } from '@guard/core/time/units';
import { expect, test } from 'vitest';
import { agencyForTest } from '../../testing/serverForTest';
import { POST_CENTER } from '../../testing/testAgency';

const [a, b, c, d] = [
  { lat: 14.55, lng: 121.02 },
  { lat: 14.55, lng: 121.021 },
  { lat: 14.551, lng: 121.021 },
  { lat: 14.551, lng: 121.02 },
];
const details = {
  name: 'Sample Bank',
  client: 'Sample Client',
  type: 'bank',
} as const;

test('a polygon is saved without its repeated corners', async () => {
  const { commander } = await agencyForTest();
  const body = {
    ...details,
    shape: 'polygon' as const,
    polygon: [a, b, b, c, d, a],
  };
  const { id } = await commander.call(postCalls.create, { body });
  expect(await commander.call(postCalls.get, { params: { id } })).toMatchObject(
    { ...details, polygon: [a, b, c, d], active: true },
  );
});

test.each([
  ['polygon', { shape: 'polygon', polygon: [a, c, b, d] }],
  ['polygon', { shape: 'polygon', polygon: [a, b] }],
  ['polygon', { shape: 'polygon' }],
  ['radiusM', { shape: 'circle', center: a, radiusM: 19 }],
  ['radiusM', { shape: 'circle', center: a, radiusM: 2001 }],
  ['center', { shape: 'circle', center: null, radiusM: 100 }],
])(
  'a bad %s is refused, on a new post and on an edit: %j',
  async (field, aor) => {
    const { commander, post } = await agencyForTest();
    const body = { ...details, ...aor };
    const params = { id: post.id };
    expect(await commander.refused(postCalls.create, { body })).toMatchObject({
      status: 422,
      field,
    });
    expect(
      await commander.refused(postCalls.update, { params, body }),
    ).toMatchObject({ status: 422, field });
    expect((await commander.call(postCalls.list)).items).toEqual([post]);
  },
);

test('an edit keeps what it leaves out, and every earlier AOR', async () => {
  const { server, commander, post } = await agencyForTest();
  const params = { id: post.id };
  const start = server.clock.now();
  expect(
    await commander.call(postCalls.update, {
      params,
      body: { name: 'Gate 2' },
    }),
  ).toEqual({ ...post, name: 'Gate 2' });
  await server.advance(HOUR);
  await commander.call(postCalls.update, { params, body: { radiusM: 150 } });
  await server.advance(HOUR);
  const redrawn = await commander.call(postCalls.update, {
    params,
    body: { shape: 'polygon', polygon: [a, b, c] },
  });
  expect(redrawn).not.toHaveProperty('radiusM');

  const history = await server.database.read
    .selectFrom('postAors')
    .selectAll()
    .orderBy('effectiveAt')
    .execute();
  expect(history.map(row => [row.effectiveAt, JSON.parse(row.aor)])).toEqual([
    [0, { shape: 'circle', center: POST_CENTER, radiusM: 100 }],
    [start + HOUR, { shape: 'circle', center: POST_CENTER, radiusM: 150 }],
    [start + 2 * HOUR, { shape: 'polygon', polygon: [a, b, c] }],
  ]);
});

test('a deactivated post keeps its shifts and takes no new ones', async () => {
  const { server, agency, commander, guard, post } = await agencyForTest();
  const params = { id: post.id };
  const shift = await agency.addShift({ guard, post });
  const later = { guard, post, startAt: server.clock.now() + 9 * HOUR };
  await commander.call(postCalls.deactivate, { params });

  expect(
    await commander.call(shiftCalls.get, { params: { id: shift.id } }),
  ).toEqual(shift);
  await expect(agency.addShift(later)).rejects.toThrow('is deactivated');
  expect(
    (await commander.call(postCalls.list, { query: { active: true } })).items,
  ).toEqual([]);
  await commander.call(postCalls.update, { params, body: { active: true } });
  await agency.addShift(later);
});

test('posts are found by name or client', async () => {
  const { agency, hr } = await agencyForTest();
  const post = await agency.addPost({
    name: 'Parañaque Gate',
    client: 'Bay Homes',
  });
  expect(
    (await hr.call(postCalls.list, { query: { search: 'paranaque BAY' } }))
      .items,
  ).toEqual([post]);
});

test('corners sent without a shape redraw a circle, and are never ignored', async () => {
  const { commander, post } = await agencyForTest();
  const params = { id: post.id };
  expect(
    await commander.call(postCalls.update, {
      params,
      body: { polygon: [a, b, c] },
    }),
  ).toMatchObject({ shape: 'polygon', polygon: [a, b, c] });
  expect(
    await commander.refused(postCalls.update, {
      params,
      body: { radiusM: 80 },
    }),
  ).toMatchObject({ status: 422, field: 'center' });
});
