import type { Claim } from '@guard/core/schemas/claim';
import { withFallback } from '@guard/core/schemas/tolerant';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import type { Tone } from '../../themes/colors';
import { Card } from '../cards/Card';
import { Row, Stack } from '../layout/Stack';
import { Badge } from '../text/Badge';
import { Quote } from '../text/Quote';
import { Txt } from '../text/Txt';
import { BackClaim, WithdrawClaim } from './ClaimActions';
import { useClaimant } from './useClaimant';

/** HR is not asked about a claim whose time has since been verified or paid. */
const stateOf = ({ state, claimedMin }: Claim) =>
  state === 'undecided' && claimedMin === 0 ? 'moot' : state;

const stateTone = withFallback<ReturnType<typeof stateOf>, Tone>(
  { undecided: 'warn', accepted: 'good', declined: 'bad', moot: 'neutral' },
  'neutral',
);

interface Props {
  claim: Claim;
  /** Buttons beside its own, which are Withdraw and Back. */
  actions?: ReactNode;
}

export function ClaimCard({ claim, actions }: Props) {
  const claimant = useClaimant();
  const isOpen = claim.basis === 'stated' && claim.state === 'undecided';
  const isOwn = isOpen && claim.source === claimant;
  const needsBacking = isOpen && claimant === 'commander' && !claim.backed;
  return (
    <Card
      bar={stateTone(stateOf(claim))}
      footer={
        (isOwn || needsBacking || actions) && (
          <>
            {actions}
            {needsBacking && <BackClaim claim={claim} />}
            {isOwn && <WithdrawClaim claim={claim} />}
          </>
        )
      }
    >
      <ClaimStory claim={claim} />
    </Card>
  );
}

/** Who says what, and what HR made of it. */
export function ClaimStory({ claim }: { claim: Claim }) {
  const { t } = useTranslation('claims');
  const format = useFormat();
  const { source, basis, decidedAt } = claim;
  const state = stateOf(claim);
  const by = t(`source.${source}`, { name: claim.byName ?? t('someone') });
  return (
    <Stack gap="sm">
      <Stack gap="xs">
        <Row wrap style={styles.apart}>
          <Txt variant="label">
            {`${t(`kind.${claim.kind}`)}, ${format.timeRange(claim.from, claim.to)}`}
          </Txt>
          <Badge tone={stateTone(state)} label={t(`state.${state}`)} />
        </Row>
        <Txt variant="caption" tone="muted">
          {t(
            state === 'undecided' && claim.claimedMin < claim.minutes
              ? 'wouldAdd'
              : 'length',
            {
              length: format.minutes(claim.minutes),
              added: format.minutes(claim.claimedMin),
            },
          )}
        </Txt>
      </Stack>
      <Quote
        by={by}
        words={[basis !== 'stated' && t(`basis.${basis}`), claim.reason]
          .filter(Boolean)
          .join(' ')}
      />
      {source !== 'commander' && claim.backed && (
        <Badge tone="good" icon={BadgeCheck} label={t('backed')} />
      )}
      {source === 'guard' && !claim.backed && <Badge label={t('unbacked')} />}
      {claim.state !== 'undecided' && decidedAt && (
        <Quote
          by={t(`decision.${claim.state}`, {
            name: claim.decidedByName,
            when: format.dateTime(decidedAt),
          })}
          words={claim.decisionReason}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  apart: { justifyContent: 'space-between' },
});
