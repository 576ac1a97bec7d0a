import { randomUUID } from 'node:crypto';
import type { Call } from '@guard/core/api/call';
import type { Role } from '@guard/core/schemas/role';
import { DAY, HOUR, toIso } from '@guard/core/time/units';
import { sampleSelfie } from '../../demo/sampleSelfie';
import { asUpload } from '../../testing/sampleGuardList';
import { POST_CENTER } from '../../testing/testAgency';
import type { LooseInput } from '../../testing/testClient';
import {
  JUST_AFTER_CUT_OFF as NOW,
  type WorkingAgency,
} from '../../testing/workingAgency';

export interface SampleRequest extends LooseInput {
  /** Who may make the call. Stated here apart from the call's own declaration. */
  who: Role[] | 'anyone';
}

export const nameOf = ({ method, path }: Call) => `${method} ${path}`;

const guards: Role[] = ['guard'];
const admins: Role[] = ['admin'];
const operations: Role[] = ['commander', 'admin'];
const payroll: Role[] = ['hr', 'admin'];
const paid: Role[] = ['guard', ...payroll];
const staff: Role[] = ['commander', ...payroll];
const members: Role[] = ['guard', ...staff];

const about = ({ id }: { id: string }) => ({ params: { id } });
const newEmail = () => `${randomUUID()}@example.com`;
export const SAMPLE_PASSWORD = 'a long password';

function accountRequests({
  guard,
  raise,
}: WorkingAgency): Record<string, SampleRequest> {
  const password = SAMPLE_PASSWORD;
  const { refreshToken } = guard.session;
  const person = { fullName: 'Sample Person', email: newEmail() };
  const terms = { employeeNo: randomUUID(), hourlyRate: '90', restDay: 7 };
  return {
    'GET /health': { who: 'anyone' },
    'GET /reachable': { who: 'anyone' },
    'POST /auth/setup': {
      who: 'anyone',
      body: { token: 'spent', agencyName: 'Sample', ...person, password },
    },
    'POST /auth/login': {
      who: 'anyone',
      body: { email: person.email, password },
    },
    'POST /auth/invitee': { who: 'anyone', body: { token: 'spent' } },
    'POST /auth/accept-invite': {
      who: 'anyone',
      body: { token: 'spent', password },
    },
    'POST /auth/refresh': { who: 'anyone', body: { refreshToken } },
    'POST /auth/logout': { who: 'anyone', body: { refreshToken: 'spent' } },
    'GET /me': { who: members },
    'POST /me/password': {
      who: members,
      body: { currentPassword: password, newPassword: password },
    },
    'POST /me/privacy-acknowledgement': { who: members },
    'GET /agency': { who: members },
    'PUT /agency': { who: admins, body: { pingIntervalSec: 30 } },
    'GET /audit': { who: admins, query: { subjectId: guard.id } },
    'GET /members': { who: staff },
    'GET /members/:id': { who: staff, ...about(guard) },
    'POST /members': {
      who: payroll,
      body: { role: 'guard', ...person, ...terms },
    },
    'POST /members/import': {
      who: payroll,
      body: asUpload(
        `Employee No,Name,E-mail,Daily rate\n${terms.employeeNo},Sample,${person.email},695`,
      ),
    },
    'GET /members/invites': { who: payroll },
    'POST /members/invites': { who: payroll, body: { replace: true } },
    'PATCH /members/:id': { who: payroll, ...about(guard), body: terms },
    'DELETE /members/:id': { who: payroll, ...about(guard) },
    'GET /members/:id/deactivation': { who: payroll, ...about(guard) },
    'GET /members/:id/pay-terms': { who: payroll, ...about(guard) },
    'PATCH /members/:id/pay-terms/:term/:date': {
      who: payroll,
      params: raise,
      body: { hourlyRate: '760/day', effectiveFrom: '2027-03-16' },
    },
    'DELETE /members/:id/pay-terms/:term/:date': {
      who: payroll,
      params: raise,
    },
    'POST /members/:id/invite': { who: payroll, ...about(guard) },
    'PUT /members/:id/reference-photo': {
      who: payroll,
      ...about(guard),
      body: { photoBase64: sampleSelfie() },
    },
    'GET /members/:id/reference-photo': { who: members, ...about(guard) },
    'GET /members/:id/faces': { who: staff, ...about(guard) },
    'GET /faces/provisional': { who: payroll },
  };
}

function rosterRequests({
  guard,
  post,
  scheduled,
  relieversShift,
}: WorkingAgency): Record<string, SampleRequest> {
  const circle = { shape: 'circle', center: POST_CENTER, radiusM: 80 };
  const corners = [
    POST_CENTER,
    { lat: 14.56, lng: 121.02 },
    { lat: 14.56, lng: 121.03 },
  ];
  const shift = {
    postId: post.id,
    memberId: guard.id,
    startAt: toIso(NOW + 3 * DAY),
    endAt: toIso(NOW + 3 * DAY + HOUR),
  };
  const repeat = { weekdays: [4], until: '2027-01-29' };
  const hours = { startTime: '06:00', endTime: '18:00' };
  const series = {
    postId: post.id,
    memberId: guard.id,
    from: scheduled.startAt,
  };
  return {
    'GET /posts': { who: staff },
    'GET /posts/:id': { who: staff, ...about(post) },
    'POST /posts': {
      who: operations,
      body: { name: 'Gate', client: 'Sample', type: 'bank', ...circle },
    },
    'PATCH /posts/:id': {
      who: operations,
      ...about(post),
      body: { shape: 'polygon', polygon: corners },
    },
    'DELETE /posts/:id': { who: operations, ...about(post) },
    'GET /posts/doubted': { who: staff },
    'GET /posts/:id/recent-pings': { who: operations, ...about(post) },
    'POST /posts/:id/aor-trial': {
      who: operations,
      ...about(post),
      body: circle,
    },
    'GET /shifts': { who: staff, query: { memberId: guard.id } },
    'GET /shifts/:id': { who: staff, ...about(scheduled) },
    'POST /shifts': { who: operations, body: shift },
    'POST /shifts/repeated': { who: operations, body: { ...shift, repeat } },
    'POST /shifts/clashes': { who: operations, body: { ...scheduled } },
    'POST /shifts/week': {
      who: operations,
      body: {
        postId: post.id,
        from: '2027-01-25',
        teams: [{ ...hours, memberIds: [guard.id] }],
      },
    },
    'POST /shifts/copy': {
      who: operations,
      body: {
        postIds: [post.id],
        from: '2027-01-11',
        weeks: 1,
        until: '2027-01-31',
        swapEveryWeeks: 1,
      },
    },
    'PATCH /shifts/following': {
      who: operations,
      body: { ...series, change: { hours } },
    },
    'DELETE /shifts/following': { who: operations, body: series },
    'POST /shifts/:id/swap': {
      who: operations,
      ...about(scheduled),
      body: { withShiftId: relieversShift.id },
    },
    'PATCH /shifts/:id': {
      who: operations,
      ...about(scheduled),
      body: { endAt: toIso(NOW + DAY + HOUR) },
    },
    'DELETE /shifts/:id': {
      who: operations,
      ...about(scheduled),
      body: { reason: 'Sample' },
    },
  };
}

function dutyRequests({
  phone,
  active,
  finished,
  event,
  flag,
}: WorkingAgency): Record<string, SampleRequest> {
  return {
    'GET /me/shift': { who: guards },
    'POST /attendance-events': { who: guards, body: phone.event('clock_out') },
    'POST /pings': { who: guards, body: { pings: [phone.ping(NOW)] } },
    'POST /phone-notes': {
      who: guards,
      body: {
        notes: [
          {
            id: randomUUID(),
            shiftId: active.id,
            at: toIso(NOW),
            kind: 'no_fix',
          },
        ],
      },
    },
    'GET /attendance-events/:id/selfie': { who: members, ...about(event) },
    'GET /shifts/:id/faces': { who: members, ...about(finished) },
    'POST /faces/decisions': {
      who: staff,
      body: { eventIds: [event.id], isGuard: false, overrule: true },
    },
    'GET /shifts/:id/events': { who: members, ...about(finished) },
    'GET /shifts/:id/attempts': { who: members, ...about(finished) },
    'GET /shifts/:id/trail': { who: members, ...about(finished) },
    'GET /shifts/:id/checks': { who: members, ...about(active) },
    'POST /shifts/:id/checks': { who: operations, ...about(active) },
    'GET /shifts/:id/phone-sharers': { who: staff, ...about(active) },
    'POST /shifts/:id/end': {
      who: operations,
      ...about(active),
      body: { note: 'Sample' },
    },
    'GET /live': { who: staff },
    'GET /flags': { who: members, query: { shiftId: finished.id } },
    'GET /flags/summary': { who: staff },
    'GET /flags/:id': { who: members, ...about(flag) },
    'PATCH /flags/:id': {
      who: operations,
      ...about(flag),
      body: { state: 'resolved', note: 'Sample', outcome: 'stands' },
    },
    'PATCH /flags': {
      who: operations,
      body: { ids: [flag.id], state: 'acknowledged', note: 'Sample' },
    },
    'GET /me/posts': { who: operations },
    'PUT /me/posts': { who: operations, body: { postIds: [flag.postId] } },
    'POST /flags/:id/explanation': {
      who: guards,
      ...about(flag),
      body: { explanation: 'Sample' },
    },
  };
}

function payRequests(agency: WorkingAgency): Record<string, SampleRequest> {
  const { guard, post, finished, flag, period, line, adjustment, holiday } =
    agency;
  const query = { period: period.id, memberId: guard.id };
  const params = { lineId: line.id };
  const overrideReason = 'Sample';
  const overTheYears = {
    who: payroll,
    ...about(guard),
    query: { from: '2024-01-01', to: '2027-12-31' },
  };
  return {
    'GET /periods': { who: members },
    'GET /periods/due': { who: payroll },
    'GET /periods/:id': { who: members, ...about(period) },
    'GET /periods/:id/lock-check': { who: payroll, ...about(period) },
    'POST /periods/:id/lock': { who: payroll, ...about(period) },
    'GET /timesheets': { who: paid, query },
    'GET /timesheets/totals': { who: paid, query },
    'GET /timesheets/lines': { who: paid, query },
    'GET /timesheets/places': { who: staff, query },
    'GET /shifts/:id/statement': { who: paid, ...about(finished) },
    'GET /timesheets/review': { who: payroll, query },
    'GET /timesheets/causes': { who: payroll, query },
    'POST /timesheets/causes': {
      who: payroll,
      body: {
        cause: 'commander_claim',
        answer: 'pay',
        lines: [{ id: line.id }],
        reason: 'Sample',
      },
    },
    'POST /timesheets/review': {
      who: payroll,
      body: { lines: [{ id: line.id }] },
    },
    'POST /timesheets/:lineId/override': {
      who: payroll,
      params,
      body: { overrideMin: 480, overrideReason },
    },
    'POST /timesheets/:lineId/override-times': {
      who: payroll,
      params,
      body: { from: finished.startAt, to: finished.endAt, overrideReason },
    },
    'POST /timesheets/give-back': {
      who: payroll,
      body: { flagIds: [flag.id], overrideReason },
    },
    'GET /timesheets/export.csv': { who: payroll, query },
    'GET /timesheets/shifts.csv': { who: payroll, query },
    'GET /timesheets/dtr.pdf': { who: staff, query },
    'GET /timesheets/pack.pdf': { who: staff, query },
    'GET /timesheets/export.xlsx': { who: payroll, query },
    'GET /shifts/:id/proof.pdf': { who: paid, ...about(finished) },
    'GET /members/:id/proof.pdf': overTheYears,
    'GET /members/:id/shifts.xlsx': overTheYears,
    'GET /adjustments': { who: paid, query },
    'POST /adjustments': {
      who: payroll,
      body: {
        periodId: period.id,
        memberId: guard.id,
        amount: '-20',
        reason: 'Sample',
      },
    },
    'DELETE /adjustments/:id': { who: payroll, ...about(adjustment) },
    'GET /holidays': { who: staff },
    'GET /holidays/years/:year': { who: staff, params: { year: 2027 } },
    'POST /holidays': {
      who: payroll,
      body: {
        date: '2027-01-21',
        name: 'Fiesta',
        kind: 'special',
        postIds: [post.id],
      },
    },
    'PATCH /holidays/:id': {
      who: payroll,
      ...about(holiday),
      body: { kind: 'regular' },
    },
    'DELETE /holidays/:id': { who: payroll, ...about(holiday) },
  };
}

function wageRequests({
  post,
  wageArea,
}: WorkingAgency): Record<string, SampleRequest> {
  const terms = {
    postIds: [post.id],
    rates: [{ effectiveFrom: '2027-01-01', dailyRate: '800' }],
  };
  return {
    'GET /wage-areas': { who: payroll },
    'POST /wage-areas/effect': {
      who: payroll,
      body: { id: wageArea.id, ...terms },
    },
    'POST /wage-areas': { who: payroll, body: { name: 'Sample', ...terms } },
    'PATCH /wage-areas/:id': { who: payroll, ...about(wageArea), body: terms },
    'DELETE /wage-areas/:id': { who: payroll, ...about(wageArea) },
  };
}

function badDayRequests({
  active,
  finished,
  scheduled,
  reliever,
  claim,
  vouch,
  line,
  period,
  locked,
  guard,
}: WorkingAgency): Record<string, SampleRequest> {
  const reason = 'Sample';
  const claimants: Role[] = ['guard', ...operations];
  return {
    'GET /shifts/:id/relievers': {
      who: operations,
      ...about(scheduled),
      query: { search: 'sample' },
    },
    'POST /shifts/:id/relieve': {
      who: operations,
      ...about(active),
      body: { memberId: reliever.id, reason, endAt: active.endAt },
    },
    'GET /shifts/:id/claims': { who: members, ...about(finished) },
    'POST /shifts/:id/claims': {
      who: claimants,
      ...about(active),
      body: {
        kind: 'on_orders',
        from: active.startAt,
        to: active.endAt,
        reason,
      },
    },
    'POST /claims': {
      who: claimants,
      body: { shiftIds: [finished.id, active.id], kind: 'on_post', reason },
    },
    'DELETE /claims/:id': { who: operations, ...about(vouch) },
    'DELETE /me/claims/:id': { who: guards, ...about(claim) },
    'POST /timesheets/claims': {
      who: payroll,
      body: { lines: [{ id: line.id }], accept: true, reason },
    },
    'GET /timesheets/late-lines': {
      who: paid,
      query: { period: locked.id, memberId: guard.id },
    },
    'GET /periods/unsettled': { who: payroll },
    'GET /periods/:id/differences': { who: payroll, ...about(locked) },
    'POST /periods/:id/settle': {
      who: payroll,
      ...about(locked),
      body: { periodId: period.id, reason, memberIds: [guard.id] },
    },
  };
}

/** For every call: who may make it, and a good request about this agency's records. */
export const sampleRequests = (agency: WorkingAgency) => ({
  ...accountRequests(agency),
  ...rosterRequests(agency),
  ...dutyRequests(agency),
  ...payRequests(agency),
  ...wageRequests(agency),
  ...badDayRequests(agency),
});
