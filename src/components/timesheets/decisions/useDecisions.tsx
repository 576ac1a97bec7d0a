import type { TimesheetLine } from '@guard/core/schemas/line';
import { useState } from 'react';
import { failureText } from '../../../services/api/failureText';
import { toast } from '../../feedback/toast';
import { ClaimDecisionDialog } from './ClaimDecisionDialog';
import { ClearOverrideDialog } from './ClearOverrideDialog';
import type { Decision, DecisionProps, SeenLine } from './decision';
import { GiveBackDialog } from './GiveBackDialog';
import { OverrideDialog } from './OverrideDialog';
import { sendDecision } from './sendDecision';
import { TickAgainDialog } from './TickAgainDialog';
import { announceTicked, announceUnticked, sendTick } from './ticking';

interface Asking extends Omit<DecisionProps, 'onClose'> {
  decision: Exclude<Decision, 'untick'>;
  flagId?: string;
}

/** Starts any of HR's decisions, on one line or on many. The screen draws `dialog`. */
export function useDecisions(isLocked: boolean) {
  const [asking, setAsking] = useState<Asking>();
  const [isTicking, setTicking] = useState(false);

  async function tick(lines: SeenLine[], reviewed: boolean) {
    setTicking(true);
    try {
      const saved = new Map<string, TimesheetLine>();
      const refusal = await sendDecision(lines, sendTick(reviewed), saved);
      if (saved.size > 0) {
        (reviewed ? announceTicked : announceUnticked)([...saved.values()]);
      }
      if (refusal) {
        const { left, changes } = refusal;
        setAsking(open => open ?? { decision: 'tick', lines: left, changes });
      }
    } catch (error) {
      toast.error(failureText(error));
    }
    setTicking(false);
  }

  function decide(decision: Decision, lines: SeenLine[], flagId?: string) {
    if (decision === 'tick' || decision === 'untick') {
      void tick(lines, decision === 'tick');
    } else {
      setAsking({ decision, lines, flagId });
    }
  }

  function dialogFor({ decision, flagId, ...seen }: Asking) {
    const props = { ...seen, onClose: () => setAsking(undefined) };
    switch (decision) {
      case 'tick':
        return <TickAgainDialog {...props} />;
      case 'giveBack':
        return <GiveBackDialog {...props} flagId={flagId} />;
      case 'override':
        return <OverrideDialog {...props} />;
      case 'clear':
        return <ClearOverrideDialog {...props} />;
      default:
        return (
          <ClaimDecisionDialog
            {...props}
            decision={decision}
            isLocked={isLocked}
          />
        );
    }
  }

  return { decide, isTicking, dialog: asking && dialogFor(asking) };
}
