import type { Flag } from '@guard/core/schemas/flag';
import type { Deduction } from '@guard/core/schemas/line';
import Hand from 'lucide-react-native/icons/hand';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Undo from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { timesheetsApi } from '../../../redux/endpoints/timesheets';
import type { ShiftRecord } from '../../../services/timesheets/records';
import { PillButton } from '../../buttons/PillButton';
import { Card } from '../../cards/Card';
import { toast } from '../../feedback/toast';
import { NoteDialog } from '../../inputs/NoteDialog';
import { Section } from '../../layout/Section';
import { Badge } from '../../text/Badge';
import { Txt } from '../../text/Txt';
import { deductionTone } from '../LineBadges';
import { Quote } from '../../text/Quote';
import { isClaimable, returnableOf } from '../lineFacts';
import { joined, useWording } from '../useWording';
import type { StatementActions } from './actions';

/** The flag behind a deduction. Lateness and absence go with a missed clock-in. */
const flagOf = ({ kind, flagId }: Deduction, flags: Flag[]) =>
  flags.find(flag =>
    kind === 'late' || kind === 'absent'
      ? flag.kind === 'missed_clock_in' && !flag.withdrawn
      : flag.id === flagId,
  );

/** A sentence for each deduction and flag, with what people said about it. */
export function FlagStories({
  statement,
  flags,
  onDecide,
  onClaim,
}: ShiftRecord & StatementActions) {
  const { t } = useTranslation(['timesheets', 'flags']);
  const format = useFormat();
  const wording = useWording();
  const [explaining, setExplaining] = useState<Flag>();
  const { deductions, line, period } = statement;
  const returnable =
    onDecide && line && period.state === 'open' ? returnableOf(line) : [];
  const told = deductions.map(deduction => flagOf(deduction, flags));
  const others = flags.filter(flag => !told.includes(flag));

  const explainButton = (flag: Flag | undefined) =>
    flag &&
    !onDecide &&
    !flag.withdrawn && (
      <PillButton
        variant="secondary"
        icon={MessageSquare}
        label={t(flag.explanation ? 'explain.change' : 'explain.action')}
        onPress={() => setExplaining(flag)}
      />
    );
  const giveBackButton = ({ flagId }: Deduction) =>
    returnable.some(each => each.flagId === flagId) && (
      <PillButton
        variant="secondary"
        icon={Undo}
        label={t('decision.giveBack')}
        onPress={() => onDecide?.('giveBack', flagId ?? undefined)}
      />
    );
  const claimButton = (deduction: Deduction) =>
    onClaim &&
    (!line || line.paidMin < line.scheduledMin) &&
    isClaimable(deduction, statement) && (
      <PillButton
        variant="secondary"
        icon={Hand}
        label={t('claim.this')}
        onPress={() => onClaim({ from: deduction.from, to: deduction.to })}
      />
    );
  function buttonsFor(deduction: Deduction, flag: Flag | undefined) {
    const first = giveBackButton(deduction) || claimButton(deduction);
    const second = explainButton(flag);
    return (
      (first || second) && (
        <>
          {first}
          {second}
        </>
      )
    );
  }

  return (
    <>
      {deductions.length > 0 && (
        <Section title={t('section.deductions')}>
          {deductions.map((deduction, index) => (
            <Card
              key={`${deduction.kind} ${deduction.from}`}
              bar={deduction.givenBack ? 'good' : deductionTone(deduction.kind)}
              footer={buttonsFor(deduction, told[index])}
            >
              <Txt>{wording.deduction(deduction)}</Txt>
              {deduction.givenBack && (
                <Badge
                  tone="good"
                  label={t(`overridden.${line?.overrideKind ?? 'flags'}`)}
                />
              )}
              <Remarks flag={told[index]} />
            </Card>
          ))}
        </Section>
      )}
      {others.length > 0 && (
        <Section title={t('section.otherFlags')}>
          {others.map(flag => (
            <Card key={flag.id} bar="neutral" footer={explainButton(flag)}>
              <Txt variant="label">
                {joined(
                  t(`flags:kind.${flag.kind}`),
                  format.time(flag.openedAt),
                )}
              </Txt>
              <Txt tone="muted">
                {t(
                  flag.withdrawn
                    ? `flags:withdrawnFor.${flag.withdrawnReason ?? 'disproved'}`
                    : 'flagCostsNothing',
                )}
              </Txt>
              <Remarks flag={flag} />
            </Card>
          ))}
        </Section>
      )}
      {explaining && (
        <ExplainDialog
          flag={explaining}
          onClose={() => setExplaining(undefined)}
        />
      )}
    </>
  );
}

function Remarks({ flag }: { flag: Flag | undefined }) {
  const { t } = useTranslation('timesheets');
  return flag ? (
    <>
      {flag.possiblyGpsError && !flag.withdrawn && (
        <Badge tone="warn" label={t('possiblyGpsError')} />
      )}
      <Quote by={t('said.commander')} words={flag.note} />
      <Quote by={t('said.guard')} words={flag.explanation} />
    </>
  ) : null;
}

function ExplainDialog({ flag, onClose }: { flag: Flag; onClose: () => void }) {
  const { t } = useTranslation('timesheets');
  const [explain] = timesheetsApi.useExplainFlagMutation();
  async function send(explanation: string) {
    await explain({ params: { id: flag.id }, body: { explanation } }).unwrap();
    toast.success(t('explain.done'));
  }
  return (
    <NoteDialog
      title={t('explain.action')}
      message={t('explain.intro')}
      fieldLabel={t('explain.label')}
      initialNote={flag.explanation ?? ''}
      confirmLabel={t('explain.send')}
      onConfirm={send}
      onClose={onClose}
    />
  );
}
