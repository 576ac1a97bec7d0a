const TYPED_TIME = /^(?:(\d{1,2})(?:[:.h ]?(\d{2}))?)?\s*([a-z][a-z.]*)?$/;

const NOON = /^(?:nn?|noon|tanghali)$/;
const MIDNIGHT = /^(?:mn|midnight|hatinggabi)$/;

function hourOfDay(typed: string | undefined, minutes: string, word: string) {
  if (NOON.test(word) || MIDNIGHT.test(word)) {
    const isTwelve = typed ? typed === '12' : word.length > 2;
    return isTwelve ? (NOON.test(word) ? 12 : 0) : null;
  }
  const hour = Number(typed);
  if (/^[ap]m?$/.test(word)) {
    const half = word.startsWith('p') ? 12 : 0;
    return hour >= 1 && hour <= 12 ? (hour % 12) + half : null;
  }
  const isOnTheClock = hour < 24 || (hour === 24 && minutes === '00');
  return isOnTheClock && /^(?:h|hrs?)?$/.test(word) ? hour % 24 : null;
}

/** `HH:mm` from a time as people type it ("1800H", "6:30 pm", "12MN"), or null. */
export function parseTimeOfDay(typed: string) {
  const [, hourText, minutes = '00', word = ''] =
    TYPED_TIME.exec(typed.trim().toLowerCase()) ?? [];
  const hour = hourOfDay(hourText, minutes, word.replace(/\./g, ''));
  return hour === null || Number(minutes) > 59
    ? null
    : `${String(hour).padStart(2, '0')}:${minutes}`;
}
