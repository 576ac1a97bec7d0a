import {
  AMBER,
  GREEN,
  INK,
  MUTED,
  SMALL_PRINT,
  type Page,
  type Pen,
} from '../../../platform/pdf/pen';

export const LABEL = { size: 6.5, weight: 'Medium', color: MUTED } as const;

export interface Letterhead {
  agencyName: string;
  dates: string;
  isFinal: boolean;
  /** What sets this copy apart. */
  copy?: string;
  footer: string;
}

export function drawLetterhead(
  pen: Pen,
  { left, width, bottom }: Page,
  title: string,
  { agencyName, dates, isFinal, copy, footer }: Letterhead,
) {
  const state = isFinal ? 'FINAL' : 'DRAFT: NOT YET LOCKED';
  const atRight = { width, align: 'right' } as const;
  pen.text(agencyName, left, 50, {
    size: 11,
    weight: 'Medium',
    color: GREEN,
    width: width - 193,
  });
  pen.text(title, left, 74, { size: 20, weight: 'Bold' });
  pen.text(copy ? `${copy} · ${state}` : state, left, 50, {
    size: 9,
    weight: 'Bold',
    color: isFinal ? GREEN : AMBER,
    ...atRight,
  });
  pen.text(dates, left, 74, { size: 10, weight: 'Medium', ...atRight });
  pen.rules(left, [84], width, GREEN, 1.5);
  pen.text(footer, left, bottom, { ...SMALL_PRINT, width: width - 60 });
}

/** Side by side, in equal columns. */
export function drawFields(
  pen: Pen,
  page: Page,
  y: number,
  fields: Record<string, string>,
) {
  const step = page.width / Object.keys(fields).length;
  Object.entries(fields).forEach(([label, value], index) => {
    const x = page.left + index * step;
    pen.text(label, x, y, LABEL);
    pen.text(value, x, y + 14, {
      size: 10.5,
      weight: 'Medium',
      width: step - 10,
      oneOff: true,
    });
  });
}

interface Guard {
  fullName: string;
  employeeNo: string | null;
}

export const drawGuard = (pen: Pen, page: Page, guard: Guard) =>
  drawFields(pen, page, 102, {
    'SECURITY GUARD': guard.fullName,
    'EMPLOYEE NO.': guard.employeeNo ?? '–',
  });

export const IDENTITY_BOTTOM = 164;

export function drawIdentity(
  pen: Pen,
  page: Page,
  guard: Guard,
  place: { client: string; postName: string },
) {
  drawGuard(pen, page, guard);
  drawFields(pen, page, 135, { CLIENT: place.client, POST: place.postName });
}

export const signaturesTop = (page: Page) => page.bottom - 90;

/** The commander and the client sign, and the guard too if one is named. */
export function drawSignatures(pen: Pen, page: Page, guardName?: string) {
  const width = 158;
  const top = signaturesTop(page);
  const y = top + 44;
  pen.text(
    'We certify that this is a true and correct record of the hours of duty.',
    page.left,
    top + 14,
  );
  const signers = [
    ...(guardName ? [['Security guard', guardName] as const] : []),
    ['Detachment commander', 'Signature over printed name, and date'],
    ["Client's representative", 'Signature over printed name, and date'],
  ] as const;
  signers.forEach(([role, caption], index) => {
    const x = page.left + index * (width + 24);
    pen.rules(x, [y], width, INK);
    pen.text(role, x, y + 11, { weight: 'Medium' });
    pen.paragraph(caption, x, y + 14, {
      ...SMALL_PRINT,
      width,
      height: 20,
      oneOff: caption === guardName,
    });
  });
}
