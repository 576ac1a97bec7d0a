import { MINUTE } from '@guard/core/time/units';
import { createFormatters } from '../../i18n/formatters';
import { i18n } from '../../i18n/i18n';
import { clockChange, toPhoneTime, trustedNow } from '../clock/trustedTime';
import { notifications } from '../device/notifications';
import type { DutyShift } from './dutyShift';
import { dutyStore, type Duty } from './dutyStore';
import { changeWords } from './rosterChanges';

const REMINDER = 'reminder/';
/** Early enough to clock in before the first paid minute. */
const REMIND_BEFORE_START = 10 * MINUTE;

let scheduled: string | undefined;

const reminderId = (shift: DutyShift, edge: 'start' | 'end') =>
  `${REMINDER}${shift.id}/${edge}`;

/** The edge that the guard has still to clock, if any. A handover needs no clock-out. */
function edgeToClock(shift: DutyShift | undefined) {
  if (!shift || shift.closedAt !== null || shift.endedAt) {
    return null;
  }
  if (shift.clockInAt === null) {
    return 'start';
  }
  return shift.isFollowed || shift.nextClockInAt ? null : 'end';
}

/** Takes a reminder out of the tray once it is answered, or no longer true. */
function clearOutdated(before: DutyShift, { shifts }: Duty) {
  const shift = shifts.find(({ id }) => id === before.id);
  const edge = edgeToClock(before);
  if (
    edge &&
    (edge !== edgeToClock(shift) ||
      before[`${edge}At`] !== shift?.[`${edge}At`])
  ) {
    notifications.cancel(reminderId(before, edge));
  }
}

function remindersFor({ agency, shifts }: Duty) {
  const now = trustedNow();
  return shifts.flatMap(shift => {
    const edge = edgeToClock(shift);
    const at =
      edge === 'end' ? shift.endAt : shift.startAt - REMIND_BEFORE_START;
    if (!agency || !edge || at <= now) {
      return [];
    }
    const time = createFormatters(agency.timezone).time(shift[`${edge}At`]);
    return {
      id: reminderId(shift, edge),
      title: i18n.t(`tracking:reminder.${edge}Title`, { time }),
      body: i18n.t(`tracking:reminder.${edge}Body`, { post: shift.post.name }),
      // Rounded, so that a slight change of offset reschedules nothing.
      phoneTime: Math.round(toPhoneTime(at) / 5000) * 5000,
    };
  });
}

function scheduleReminders() {
  const reminders = remindersFor(dutyStore.get());
  const plan = JSON.stringify(reminders);
  if (plan !== scheduled) {
    scheduled = plan;
    notifications.cancelScheduled(REMINDER);
    reminders.forEach(({ phoneTime, ...notice }) =>
      notifications.schedule(notice, phoneTime),
    );
  }
}

function announceNews(previous: Duty, { agency, news }: Duty) {
  // What was stored has been announced by an earlier run of the app.
  if (previous.status !== 'ready' || !agency) {
    return;
  }
  for (const change of news) {
    if (!previous.news.includes(change)) {
      notifications.show({
        id: `changed/${change.shiftId}`,
        ...changeWords(change, agency.timezone),
      });
    }
  }
}

/** Reminds the guard of each start and end, and passes on the commander's changes. */
export function startShiftAlerts() {
  let previous = dutyStore.get();
  dutyStore.subscribe(() => {
    const duty = dutyStore.get();
    announceNews(previous, duty);
    previous.shifts.forEach(shift => clearOutdated(shift, duty));
    previous = duty;
    scheduleReminders();
  });
  i18n.on('languageChanged', scheduleReminders);
  clockChange.subscribe(scheduleReminders);
}
