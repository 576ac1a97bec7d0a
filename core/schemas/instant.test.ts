import { expect, test } from 'vitest';
import { instantSchema } from './fields';

test.each([
  '2027-01-16T07:00:00+08:00',
  '2027-01-16T07:00:00.000+0800',
  '2027-01-16T07:00:00+08',
  '2027-01-16T07:00+08:00',
  '2027-01-15T19:30-0330',
  '2027-01-15T23:00Z',
])('%s is read as the instant it names', typed => {
  expect(Date.parse(instantSchema.parse(typed))).toBe(
    Date.UTC(2027, 0, 15, 23),
  );
});

test.each(['2027-01-16', '2027-01-16T07:00:00', '2027-02-30T07:00+08'])(
  '%s names no instant, and is refused',
  typed => expect(instantSchema.safeParse(typed).success).toBe(false),
);
