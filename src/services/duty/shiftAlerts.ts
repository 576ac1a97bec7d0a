import { MINUTE } from '@guard/core/time/units';
import { createFormatters } from '../../i18n/formatters';
import { i18n } from '../../i18n/i18n';
import { clockChange, toPhoneTime, trustedNow } from '../clock/trustedTime';
import { notifications } from '../device/notifications';
import { isOpen, wasEnded, type DutyShift } from './dutyShift';
import { dutyStore, type Duty } from './dutyStore';

const REMINDER = 'reminder/';
/** Early enough to clock in before the first paid minute. */
const REMIND_BEFORE_START = 10 * MINUTE;

let scheduled: string | undefined;

const reminderId = (shift: DutyShift, edge: 'start' | 'end') =>
  `${REMINDER}${shift.id}/${edge}`;

/** Takes a reminder out of the tray once the guard has done what it asks. */
function clearAnswered(before: DutyShift, { shifts }: Duty) {
  const shift = shifts.find(({ id }) => id === before.id);
  if (shift?.clockInAt && !before.clockInAt) {
    notifications.cancel(reminderId(shift, 'start'));
  }
  if (shift?.closedAt && !before.closedAt) {
    notifications.cancel(reminderId(shift, 'end'));
  }
}

function remindersFor({ agency, shifts }: Duty) {
  const now = trustedNow();
  return shifts.flatMap(shift => {
    const started = shift.clockInAt !== null;
    const edge = started ? 'end' : 'start';
    const at = started ? shift.endAt : shift.startAt - REMIND_BEFORE_START;
    if (!agency || shift.closedAt !== null || at <= now) {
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

function announceChange(before: DutyShift, { agency, shifts }: Duty) {
  const shift = shifts.find(({ id }) => id === before.id);
  const ended = shift && wasEnded(shift);
  if (!shift || !agency || (!ended && shift.endAt === before.endAt)) {
    return;
  }
  const change = ended ? 'ended' : 'end';
  const time = createFormatters(agency.timezone).time(shift.endAt);
  notifications.show({
    id: 'changed',
    title: i18n.t(`tracking:changed.${change}Title`, { time }),
    body: i18n.t(`tracking:changed.${change}Body`, { post: shift.post.name }),
  });
}

/** Reminds the guard of each start and end, and passes on the commander's changes. */
export function startShiftAlerts() {
  let previous = dutyStore.get();
  dutyStore.subscribe(() => {
    const duty = dutyStore.get();
    previous.shifts
      .filter(shift => isOpen(shift, trustedNow()))
      .forEach(shift => announceChange(shift, duty));
    previous.shifts.forEach(shift => clearAnswered(shift, duty));
    previous = duty;
    scheduleReminders();
  });
  i18n.on('languageChanged', scheduleReminders);
  clockChange.subscribe(scheduleReminders);
}
