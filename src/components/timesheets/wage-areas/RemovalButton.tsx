import type { WageProposal } from '@guard/core/schemas/wageArea';
import { useState } from 'react';
import { useFreshData } from '../../../hooks/useFreshData';
import { wageAreasApi } from '../../../redux/endpoints/wageAreas';
import { PillButton } from '../../buttons/PillButton';
import { Pending } from '../../feedback/Pending';
import { ConfirmDialog } from '../../sheets/ConfirmDialog';
import { EffectOnGuards } from './EffectOnGuards';

interface Props {
  label: string;
  question: string;
  /** The area as it would then be. */
  leaves: WageProposal;
  onRemove: () => Promise<unknown>;
}

/** Removes an area or a rate, after saying whose pay that changes. */
export function RemovalButton(props: Props) {
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <PillButton
        variant="danger"
        label={props.label}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <RemovalDialog {...props} onClose={() => setAsking(false)} />
      )}
    </>
  );
}

function RemovalDialog(props: Props & { onClose: () => void }) {
  const query = wageAreasApi.useWageEffectQuery({ body: props.leaves });
  const effect = useFreshData(query);
  return (
    <ConfirmDialog
      danger
      title={props.question}
      confirmLabel={props.label}
      disabled={!effect}
      onConfirm={props.onRemove}
      onClose={props.onClose}
    >
      {effect ? (
        <EffectOnGuards effect={effect} />
      ) : (
        <Pending error={query.error} onRetry={query.refetch} />
      )}
    </ConfirmDialog>
  );
}
