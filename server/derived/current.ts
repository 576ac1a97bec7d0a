// What features may ask of derived data. Each answer is current when it is given.
export { foldsOf, type FoldedShift } from './judging/fold';
export { rejudgeSome } from './judging/rejudge';
export { runningEvidence } from './lines/lineEvidence';
export { afterLockOf } from './pricing/afterLock';
export { pricedPeriod, priceSome, rereadLines } from './pricing/pricePeriod';
