import { fold } from '@guard/core/text/search';

const HEADING_MAX_LENGTH = 80;

const PERSON = '(emp|employees?|guards?|securityguards?|sg|staff|personnel)';
const NUMBER = '(nos?|num|numbers?)';
const PAY = '(basic)?(rate|pay|payrate|wage|wagerate|salary|sahod)';

/** What each column is called, by its letters alone. An earlier pattern wins over a later. */
const PATTERNS = {
  employeeNo: [
    `${PERSON}(id|code|(id)?${NUMBER})`,
    `(company|badge)id${NUMBER}?|(id|badge)${NUMBER}`,
    'id',
  ],
  fullName: [
    `${PERSON}?(full|complete)?names?(of${PERSON})?((last|sur|first).*)?|(buong)?pangalan`,
    '(last|sur)name(first|given)name.*',
    PERSON,
  ],
  firstName: ['(first|given|f)names?|first'],
  middleName: ['(middle|m)name|middle', 'middleinitial|mi'],
  lastName: ['(last|sur|family|l)name|last|apelyido'],
  suffix: ['(name)?(suffix|extension)(name)?|extname|nameext'],
  email: ['email(add|address)?'],
  mobile: [
    `(mobile|cell?|cp)(phone)?${NUMBER}?`,
    `(contact|phone)${NUMBER}?`,
    `(tel|telephone)${NUMBER}?`,
  ],
  hourlyRate: [
    `(basic)?hourly(${PAY})?|(${PAY})?(per|an)(hour|hr)|${PAY}(hourly|hour|hr)`,
  ],
  dailyRate: [
    `(basic)?daily(${PAY})?|(${PAY})?(per|a)day|${PAY}(daily|day)|arawan`,
  ],
  bareRate: [PAY],
  restDay: ['(weekly)?(restdays?|days?off|offday)|rd|(arawng)?pahinga'],
};

export type Field = keyof typeof PATTERNS;
export type Columns = Partial<Record<Field, number>>;

const MATCHERS = Object.entries(PATTERNS).map(
  ([field, patterns]) =>
    [field as Field, patterns.map(each => new RegExp(`^(${each})$`))] as const,
);

const lettersOf = (heading: string) =>
  fold(heading)
    .replace(/#/g, 'no')
    .replace(/\b(in )?(php|pesos?)\b|\((p|optional|required)\)/g, '')
    .replace(/[^a-z0-9]/g, '');

/** Which column holds what, if these cells are the headings. */
export function readHeadings(cells: string[]) {
  const headings = cells.map(cell => cell.trim().slice(0, HEADING_MAX_LENGTH));
  const letters = headings.map(lettersOf);
  const columns: Columns = {};
  const problems: string[] = [];

  for (const [field, matchers] of MATCHERS) {
    const [first, second] =
      matchers
        .map(matcher =>
          letters.flatMap((each, at) => (matcher.test(each) ? at : [])),
        )
        .find(found => found.length > 0) ?? [];
    const hasRate = 'hourlyRate' in columns || 'dailyRate' in columns;
    if (first === undefined || (field === 'bareRate' && hasRate)) {
      continue;
    }
    columns[field] = first;
    if (field === 'bareRate') {
      problems.push(
        `“${headings[first]}” could be by the day or by the hour. Call the column “Daily rate” or “Hourly rate”.`,
      );
    } else if (second !== undefined) {
      problems.push(
        `The columns “${headings[first]}” and “${headings[second]}” mean the same. Rename or remove one.`,
      );
    }
  }
  const used = Object.values(columns);
  const ignored = headings.filter((each, at) => each && !used.includes(at));
  return { columns, problems, ignored };
}
