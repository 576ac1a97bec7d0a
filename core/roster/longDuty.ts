import { SHIFT_MAX_LENGTH } from '../schemas/shiftLength';
import { mergeSpans, type Span } from '../time/spans';

/** The first stretch of more than 24 h on end that the added time is part of. */
export const longDutyOf = (added: readonly Span[], held: readonly Span[]) =>
  mergeSpans([...added, ...held]).find(
    ({ from, to }) =>
      to - from > SHIFT_MAX_LENGTH &&
      added.some(span => span.from >= from && span.from < to),
  );
