import type { Claim } from '@guard/core/schemas/claim';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { claimsApi } from '../../redux/endpoints/claims';
import { failureText } from '../../services/api/failureText';
import { PillButton } from '../buttons/PillButton';
import { toast } from '../feedback/toast';
import { ConfirmDialog } from '../sheets/ConfirmDialog';

/** The commander makes the guard's claim their own. */
export function BackClaim({ claim }: { claim: Claim }) {
  const { t } = useTranslation('claims');
  const [create, { isLoading }] = claimsApi.useCreateClaimMutation();
  const { shiftId, kind, from, to, reason } = claim;

  async function back() {
    const { error } = await create({
      params: { id: shiftId },
      body: { kind, from, to, reason: reason ?? '' },
    });
    if (error) {
      toast.error(failureText(error));
    } else {
      toast.success(t('back.done'));
    }
  }

  return (
    <PillButton
      variant="secondary"
      label={t('back.action')}
      busy={isLoading}
      onPress={back}
    />
  );
}

export function WithdrawClaim({ claim }: { claim: Claim }) {
  const { t } = useTranslation('claims');
  const format = useFormat();
  const [asCommander] = claimsApi.useWithdrawClaimMutation();
  const [asGuard] = claimsApi.useWithdrawOwnClaimMutation();
  const [isAsking, setAsking] = useState(false);

  async function withdraw() {
    const send = claim.source === 'guard' ? asGuard : asCommander;
    await send({ params: { id: claim.id } }).unwrap();
    toast.success(t('withdraw.done'));
  }

  return (
    <>
      <PillButton
        variant="secondary"
        label={t('withdraw.action')}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <ConfirmDialog
          danger
          title={t('withdraw.title')}
          message={t('withdraw.message', {
            times: format.timeRange(claim.from, claim.to),
          })}
          confirmLabel={t('withdraw.confirm')}
          cancelLabel={t('withdraw.keep')}
          onConfirm={withdraw}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
