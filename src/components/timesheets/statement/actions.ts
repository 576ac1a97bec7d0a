import type { ClaimOffer } from '../../claims/ClaimDialog';
import type { Decision } from '../decisions/decision';

/** What the reader of a statement can do. HR has the first two, and the guard the last. */
export interface StatementActions {
  onDecide?: (decision: Decision, flagId?: string) => void;
  onSettle?: () => void;
  onClaim?: (offer: ClaimOffer) => void;
}
