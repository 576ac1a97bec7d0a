import {
  PAY_TERMS,
  type PayTerm,
  type PayTerms,
} from '@guard/core/schemas/payTerms';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { membersApi } from '../../redux/endpoints/members';
import { trustedNow } from '../../services/clock/trustedTime';
import { IconButton } from '../buttons/IconButton';
import { Card } from '../cards/Card';
import { FailureNotice } from '../feedback/FailureNotice';
import { Pending } from '../feedback/Pending';
import { Divider } from '../layout/Divider';
import { Section } from '../layout/Section';
import { Row, Stack } from '../layout/Stack';
import { Badge } from '../text/Badge';
import { Txt } from '../text/Txt';
import { rateBothWays } from './rateWords';
import { StepDialog, type OpenStep } from './StepDialog';

/** A guard's dated rates and rest days, latest first. */
export function PayTermsCard({ memberId }: { memberId: string }) {
  const { currentData, error, refetch } = membersApi.usePayTermsQuery({
    params: { id: memberId },
  });
  return currentData ? (
    <Card>
      {PAY_TERMS.map((term, index) => (
        <Fragment key={term}>
          {index > 0 && <Divider />}
          <Steps memberId={memberId} term={term} history={currentData.items} />
        </Fragment>
      ))}
      <FailureNotice error={error} onRetry={refetch} />
    </Card>
  ) : (
    <Pending error={error} onRetry={refetch} />
  );
}

function Steps({
  memberId,
  term,
  history,
}: {
  memberId: string;
  term: PayTerm;
  history: PayTerms[];
}) {
  const { t } = useTranslation('guards');
  const format = useFormat();
  const [open, setOpen] = useState<OpenStep>();
  const today = format.dateOf(trustedNow());
  const steps = history.filter(terms => terms.steps.includes(term));
  const current = steps.find(step => (step.effectiveFrom ?? '') <= today);

  function valueOf({ hourlyRate, restDay }: PayTerms) {
    if (term === 'hourlyRate') {
      return t('rate.bothWays', rateBothWays(hourlyRate));
    }
    return restDay ? format.weekdayName(restDay) : t('field.noRestDay');
  }
  const startOf = ({ effectiveFrom }: PayTerms) =>
    effectiveFrom
      ? t('terms.from', { date: format.date(effectiveFrom) })
      : t('terms.first');

  return (
    <Section
      title={t(`terms.${term}.title`)}
      action={
        current && (
          <IconButton
            icon={Plus}
            tone="good"
            label={t(`terms.${term}.add`)}
            onPress={() =>
              setOpen({
                step: { ...current, effectiveFrom: today },
                isNew: true,
              })
            }
          />
        )
      }
    >
      {steps.map((step, index) => {
        const neighbour = steps[index + 1] ?? steps[index - 1];
        return (
          <Row key={step.effectiveFrom}>
            <Stack grow gap="xs">
              <Txt>{valueOf(step)}</Txt>
              <Row wrap>
                <Txt variant="caption" tone="muted">
                  {startOf(step)}
                </Txt>
                {neighbour && step === current && (
                  <Badge tone="good" label={t('terms.current')} />
                )}
              </Row>
            </Stack>
            <IconButton
              icon={Pencil}
              label={`${t(`terms.${term}.edit`)}: ${startOf(step)}`}
              onPress={() =>
                setOpen({ step, fallback: neighbour && valueOf(neighbour) })
              }
            />
          </Row>
        );
      })}
      {open && (
        <StepDialog
          {...open}
          memberId={memberId}
          term={term}
          onClose={() => setOpen(undefined)}
        />
      )}
    </Section>
  );
}
