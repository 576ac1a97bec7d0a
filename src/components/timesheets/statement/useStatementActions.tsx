import type { Statement } from '@guard/core/schemas/statement';
import Hand from 'lucide-react-native/icons/hand';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../buttons/PillButton';
import { ClaimDialog, type ClaimOffer } from '../../claims/ClaimDialog';
import { AdjustmentDialog } from '../decisions/AdjustmentDialog';
import { seenLineOf, type Decision } from '../decisions/decision';
import { useDecisions } from '../decisions/useDecisions';
import { SettleDialog } from '../differences/SettleDialog';
import type { StatementActions } from './actions';
import { LineActions } from './LineActions';

/** The buttons and dialogs of one shift's page, for HR or for its guard. */
export function useStatementActions(
  statement: Statement | undefined,
  forHr: boolean,
) {
  const { t } = useTranslation('timesheets');
  const isLocked = statement?.period.state === 'locked';
  const { decide, isTicking, dialog } = useDecisions(isLocked);
  const [paying, setPaying] = useState<'settle' | 'adjust'>();
  const [offer, setOffer] = useState<ClaimOffer>();
  if (!statement) {
    return {};
  }

  if (!forHr) {
    const shift = {
      ...statement,
      id: statement.shiftId,
      memberName: statement.fullName,
    };
    return {
      actions: { onClaim: setOffer } satisfies StatementActions,
      footer: (
        <PillButton
          variant="quiet"
          icon={Hand}
          label={t('claim.any')}
          onPress={() => setOffer({})}
        />
      ),
      dialogs: offer && (
        <ClaimDialog
          {...offer}
          shift={shift}
          onClose={() => setOffer(undefined)}
        />
      ),
    };
  }

  const { period, afterLock } = statement;
  const line = seenLineOf(statement);
  const onDecide = (decision: Decision, flagId?: string) =>
    line && decide(decision, [line], flagId);
  const close = () => setPaying(undefined);
  return {
    actions: {
      onDecide,
      onSettle: () => setPaying('settle'),
    } satisfies StatementActions,
    footer: line && (
      <LineActions
        line={line}
        isLocked={isLocked}
        isTicking={isTicking}
        onDecide={onDecide}
        onAdjust={() => setPaying('adjust')}
      />
    ),
    dialogs: (
      <>
        {dialog}
        {paying === 'adjust' && (
          <AdjustmentDialog
            guard={statement}
            about={period}
            lineId={line?.id}
            onClose={close}
          />
        )}
        {paying === 'settle' && afterLock && (
          <SettleDialog
            period={period}
            guard={statement}
            differences={[afterLock]}
            onClose={close}
          />
        )}
      </>
    ),
  };
}
