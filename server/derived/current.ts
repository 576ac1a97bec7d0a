// What features may ask of derived data. Each answer is current when it is given.
export { foldsOf, type FoldedShift } from './judging/fold';
export { rejudgeSome } from './judging/rejudge';
export { currentClaims, runningEvidence } from './lines/lineEvidence';
export { finishPricing, pricedPeriod, priceNow } from './pricing/pricePeriod';
export { statementOf } from './statement/statement';
