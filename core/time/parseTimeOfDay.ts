const TYPED_TIME =
  /^(\d{1,2})(?:[:.h ]?(\d{2}))?\s*(?:([ap])\.?(?:m\.?)?|h|hrs)?$/i;

/** `HH:mm` from a time as people type it ("1800H", "6:30 pm"), or null. */
export function parseTimeOfDay(typed: string) {
  const [, hourText, minutes = '00', half] =
    TYPED_TIME.exec(typed.trim()) ?? [];
  const hour = Number(hourText);
  const isOnTheClock = half ? hour >= 1 && hour <= 12 : hour <= 23;
  if (!isOnTheClock || Number(minutes) > 59) {
    return null;
  }
  const ofDay = half ? (hour % 12) + (/p/i.test(half) ? 12 : 0) : hour;
  return `${String(ofDay).padStart(2, '0')}:${minutes}`;
}
