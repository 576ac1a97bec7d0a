import type { LiveGuard } from '@guard/core/schemas/live';
import { SECOND } from '@guard/core/time/units';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';
import { useCanCommand } from '../../hooks/useCanCommand';
import { useIsInView } from '../../hooks/useIsInView';
import { evidenceApi } from '../../redux/endpoints/evidence';
import { presenceApi } from '../../redux/endpoints/presence';
import { PillButton } from '../buttons/PillButton';
import { FailureNotice } from '../feedback/FailureNotice';
import { SelfieComparison } from '../flags/SelfieComparison';
import { Section } from '../layout/Section';
import { Txt } from '../text/Txt';
import { CheckRow } from './CheckRow';
import { PhoneSharers } from './PhoneSharers';

const POLL_EVERY = 3 * SECOND;
/** The statement has them all. */
const LATEST_SHOWN = 3;

/** For the sheet of a guard on duty: their checks as they happen, and a way to ask for one. */
export function GuardPresence({ guard }: { guard: LiveGuard }) {
  const { t } = useTranslation('presence');
  const canCommand = useCanCommand();
  const ofShift = { params: { id: guard.shiftId } };
  const query = presenceApi.useChecksQuery(ofShift, {
    pollingInterval: useIsInView() ? POLL_EVERY : 0,
  });
  const [ask, asking] = presenceApi.useAskForCheckMutation();
  const checks = query.currentData?.items;
  const latest = checks?.at(-1);
  const isUnderWay = latest?.state === 'asked' || latest?.state === 'shown';

  return (
    <Section title={t('title')}>
      <PhoneSharers shiftId={guard.shiftId} />
      {checks?.length === 0 && <Txt tone="muted">{t('none')}</Txt>}
      {checks?.slice(-LATEST_SHOWN).map(check => (
        <CheckRow key={check.askedAt ?? check.shownAt} check={check} />
      ))}
      <FailureNotice error={!checks && query.error} onRetry={query.refetch} />
      {canCommand && !isUnderWay && (
        <>
          <FailureNotice error={asking.error} />
          <PillButton
            variant="secondary"
            icon={BellRing}
            label={t('ask')}
            busy={asking.isLoading}
            onPress={() => void ask(ofShift)}
          />
        </>
      )}
      {latest?.answeredAt && (
        <Answer key={latest.answeredAt} guard={guard} at={latest.answeredAt} />
      )}
    </Section>
  );
}

function Answer({ guard, at }: { guard: LiveGuard; at: string }) {
  const { currentData: events } = evidenceApi.useShiftEventsQuery({
    params: { id: guard.shiftId },
    query: {},
  });
  const answer = events?.find(
    event => event.kind === 'presence' && event.at === at,
  );
  return (
    answer && <SelfieComparison memberId={guard.memberId} events={[answer]} />
  );
}
