import {
  CLAIM_SOURCES,
  type Claim,
  type ClaimSource,
} from '@guard/core/schemas/claim';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { timesheetsApi } from '../../../redux/endpoints/timesheets';
import { ClaimStory } from '../../claims/ClaimCard';
import { Notice } from '../../feedback/Notice';
import { toast } from '../../feedback/toast';
import { ChoiceChips } from '../../inputs/Chips';
import { NoteDialog } from '../../inputs/NoteDialog';
import { Stack } from '../../layout/Stack';
import { Txt } from '../../text/Txt';
import { ValueRow } from '../../text/ValueRow';
import { openClaimsOf, sumOf } from '../lineFacts';
import { joined } from '../useWording';
import type { DecisionProps, SeenLine } from './decision';
import { LineChanges } from './LineChanges';
import { useSeenLines } from './useSeenLines';

const ACCEPT = { accept: true, decline: false, takeBack: null };

interface Props extends DecisionProps {
  decision: keyof typeof ACCEPT;
  isLocked: boolean;
}

export function ClaimDecisionDialog({ decision, isLocked, ...props }: Props) {
  const { t } = useTranslation('timesheets');
  const format = useFormat();
  const [decide] = timesheetsApi.useDecideClaimsMutation();
  const { lines, changes, submit } = useSeenLines(props);
  const [source, setSource] = useState<ClaimSource>();

  const isTakeBack = decision === 'takeBack';
  const claimsOf = (line: SeenLine, from = source) =>
    isTakeBack
      ? line.claims.filter(claim => claim.decidedAt)
      : openClaimsOf(line).filter(claim => !from || claim.source === from);
  const chosen = lines.filter(line => claimsOf(line).length > 0);
  const claims = chosen.flatMap(line => claimsOf(line));
  const sources = CLAIM_SOURCES.filter(
    each => each === source || lines.some(line => claimsOf(line, each).length),
  );
  // Claims may cover the same minutes, which a line's own figure counts once.
  const claimedMin = sumOf(chosen, line =>
    Math.min(
      line.claimedMin,
      sumOf(claimsOf(line), claim => claim.claimedMin),
    ),
  );
  const only = chosen.length === 1 ? chosen[0] : undefined;

  const save = (reason: string) =>
    submit(
      chosen,
      seen =>
        decide({
          body: { lines: seen, accept: ACCEPT[decision], reason, source },
        }).unwrap(),
      ({ length: count }, addedMin) =>
        toast.success(
          t(`claim.${decision}.done`, {
            count,
            time: format.minutes(addedMin),
          }),
        ),
    );

  return (
    <NoteDialog
      title={t(`claim.${decision}.title`)}
      fieldLabel={t('reasonLabel')}
      placeholder={t(`claim.${decision}.example`)}
      confirmLabel={t(`decision.${decision}`)}
      danger={decision !== 'accept'}
      disabled={chosen.length === 0}
      onConfirm={save}
      onClose={props.onClose}
    >
      <LineChanges changes={changes} />
      {!isTakeBack && sources.length > 1 && (
        <ChoiceChips
          label={t('claim.whose')}
          value={source}
          onChange={setSource}
          choices={[undefined, ...sources].map(value => ({
            value,
            label: t(`claim.from.${value ?? 'anyone'}`),
          }))}
        />
      )}
      {only && changes.length === 0 ? (
        <Stack>
          <Txt variant="heading">
            {joined(only.fullName, format.day(only.startAt))}
          </Txt>
          {claims.map(claim => (
            <ClaimStory key={claim.id} claim={claim} />
          ))}
        </Stack>
      ) : (
        <ClaimCounts lines={chosen.length} claims={claims} />
      )}
      {!isTakeBack && (
        <ValueRow
          strong
          label={t(`claim.${decision}.time`)}
          value={format.minutes(claimedMin)}
        />
      )}
      {isLocked && decision !== 'decline' && (
        <Notice message={t('claim.locked')} />
      )}
      <Txt variant="caption" tone="muted">
        {t(isTakeBack ? 'claim.takeBack.effect' : 'claim.guardSees')}
      </Txt>
    </NoteDialog>
  );
}

/** How many there are, and how many of them have least to stand on. */
function ClaimCounts({ lines, claims }: { lines: number; claims: Claim[] }) {
  const { t } = useTranslation('timesheets');
  const unbacked = claims.filter(claim => !claim.backed);
  const weak = [
    ['pingsAlone', unbacked.filter(claim => claim.basis === 'pings_alone')],
    ['wordAlone', unbacked.filter(claim => claim.source === 'guard')],
  ] as const;
  return (
    <Stack gap="sm">
      <ValueRow label={t('claim.lines')} value={String(lines)} />
      <ValueRow label={t('section.claims')} value={String(claims.length)} />
      {weak.map(
        ([kind, { length }]) =>
          length > 0 && (
            <ValueRow
              key={kind}
              tone="warn"
              label={t(`claim.${kind}`)}
              value={String(length)}
            />
          ),
      )}
    </Stack>
  );
}
