import type { Flag } from '@guard/core/schemas/flag';
import { MINUTE } from '@guard/core/time/units';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { useRefetchOnChange } from '../../hooks/useRefetchOnChange';
import { evidenceApi } from '../../redux/endpoints/evidence';
import { FailureNotice } from '../feedback/FailureNotice';
import { Notice } from '../feedback/Notice';
import { Pending } from '../feedback/Pending';
import { Section } from '../layout/Section';
import { distanceText } from '../maps/scene/distanceText';
import type { MapMarker } from '../maps/scene/mapContent';
import { TrailMap } from '../maps/TrailMap';
import { ValueRow } from '../text/ValueRow';
import {
  countMocked,
  eventsBehind,
  evidenceWindow,
  farthestOutside,
  lastHeard,
} from './evidenceOf';
import { SelfieComparison } from './SelfieComparison';

/** While a flag lasts, its pings keep coming. */
const REFRESH_EVERY = MINUTE / 4;

export function FlagPlace({ flag }: { flag: Flag }) {
  const { t } = useTranslation('flags');
  const format = useFormat();
  const trail = evidenceApi.useTrailQuery({
    params: { id: flag.shiftId },
    query: evidenceWindow(flag),
  });
  const now = useNow(REFRESH_EVERY);
  useRefetchOnChange(trail, flag.closedAt ?? String(now));
  if (!trail.data) {
    return <Pending error={trail.error} onRetry={trail.refetch} />;
  }

  const { aor, points } = trail.data;
  const isSilence =
    flag.kind === 'stale_location' || flag.kind === 'missed_clock_out';
  const ping = (isSilence ? lastHeard : farthestOutside)(flag, points);
  const mocked = countMocked(flag, points);
  const name = t(isSilence ? 'lastHeard' : 'farthest');
  const marker: MapMarker | undefined = ping && {
    id: ping.id,
    position: ping,
    state: isSilence ? 'stale' : 'outside',
    label: name,
    caption: format.time(ping.at),
    selected: true,
  };

  return (
    <Section title={t('where')}>
      <TrailMap aor={aor} trail={points} markers={marker && [marker]} />
      {mocked > 0 && (
        <Notice tone="warn" message={t('mocked', { number: mocked })} />
      )}
      {ping && (
        <>
          <ValueRow
            label={name}
            value={
              isSilence
                ? format.dateTime(ping.at)
                : distanceText(ping.outsideM ?? 0)
            }
          />
          <ValueRow
            label={t('accuracy')}
            value={`±${distanceText(ping.accuracyM)}`}
          />
          {ping.batteryPct !== null && (
            <ValueRow label={t('battery')} value={`${ping.batteryPct}%`} />
          )}
        </>
      )}
    </Section>
  );
}

export function FlagSelfies({ flag }: { flag: Flag }) {
  const { t } = useTranslation('flags');
  const query = evidenceApi.useShiftEventsQuery({
    params: { id: flag.shiftId },
    query: {},
  });
  useRefetchOnChange(query, flag.closedAt ?? undefined);
  const events = eventsBehind(flag, query.currentData ?? []);
  return events.length > 0 ? (
    <Section title={t('who')}>
      <SelfieComparison memberId={flag.memberId} events={events} />
    </Section>
  ) : (
    <FailureNotice error={query.error} onRetry={query.refetch} />
  );
}
