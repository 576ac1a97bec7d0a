import { searchWords } from '@guard/core/text/search';

export interface GuardChoice {
  value: string;
  label: string;
  /** The employee number. */
  detail?: string;
}

const tokensOf = (text: string) =>
  text
    .toLowerCase()
    .split(/[\s,]+/)
    .filter(Boolean);

/** The same in any order, so that "Cruz, Juan" is "Juan Cruz". */
const nameKey = (name: string) => searchWords(name).sort().join('');

/** Finds guards by what a commander types or pastes. */
export function guardFinder(guards: readonly GuardChoice[]) {
  const texts = guards.map(({ label, detail = '' }) =>
    searchWords(`${label} ${detail}`).join(''),
  );
  const byNumber = new Map(
    guards.map(guard => [guard.detail?.toLowerCase(), guard]),
  );

  function search(typed: string) {
    const words = searchWords(typed);
    return guards.filter((_, index) =>
      words.every(word => texts[index]?.includes(word)),
    );
  }

  /** Those whom a line names beyond doubt: by employee numbers, or one by name. */
  function namedIn(line: string): GuardChoice[] {
    const whole = line.trim().toLowerCase();
    const tokens = byNumber.has(whole) ? [whole] : tokensOf(line);
    const numbered = tokens.flatMap(token => byNumber.get(token) ?? []);
    if (numbered.length === tokens.length) {
      return numbered;
    }
    const found = search(line);
    const exact = found.filter(
      guard =>
        numbered.includes(guard) || nameKey(guard.label) === nameKey(line),
    );
    // A part of a name may do, but a part of a number is another guard's.
    const meant = exact.length > 0 || /\d/.test(line) ? exact : found;
    return meant.length === 1 ? meant : [];
  }

  return { search, namedIn };
}
