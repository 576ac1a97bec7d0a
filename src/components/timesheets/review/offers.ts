import type { Cause } from '@guard/core/schemas/cause';
import type { TimesheetLine } from '@guard/core/schemas/line';
import { i18n } from '../../../i18n/i18n';
import {
  answersTo,
  canAnswer,
  labelOf,
  type Answering,
} from '../decisions/answering';
import { canDecide, type Decision } from '../decisions/decision';

/** A button of the review. Within a group it answers that cause alone, and elsewhere it decides the whole line. */
export type Offer = Decision | Answering;

export const isOffered = (
  offer: Offer,
  line: TimesheetLine,
  isLocked: boolean,
) =>
  typeof offer === 'string'
    ? canDecide(offer, line, isLocked)
    : canAnswer(offer, line);

export const offerLabel = (offer: Offer) =>
  typeof offer === 'string'
    ? i18n.t(`timesheets:decision.${offer}`)
    : labelOf(offer);

/** A card has room for two buttons, each the first of its list that applies. */
export function offersOnCard(cause?: Cause): [Offer[], Offer[]] {
  if (!cause) {
    return [
      ['decline', 'giveBack', 'takeBack', 'override'],
      ['accept', 'tick', 'untick'],
    ];
  }
  const [other, usual] = answersTo(cause);
  return [[other!, 'override'], [usual!]];
}

/** The last that applies is the main one. */
export const offersInBulk = (cause?: Cause): Offer[] =>
  cause
    ? answersTo(cause)
    : ['takeBack', 'giveBack', 'untick', 'tick', 'decline', 'accept'];
