import type { Statement } from '@guard/core/schemas/statement';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../../hooks/useFormat';
import { translateMessage } from '../../../i18n/translateMessage';
import { evidenceApi } from '../../../redux/endpoints/evidence';
import { timesheetsApi } from '../../../redux/endpoints/timesheets';
import { Card } from '../../cards/Card';
import { UnmatchedFaces } from '../../faces/ShiftFaces';
import { FailureNotice } from '../../feedback/FailureNotice';
import { Notice } from '../../feedback/Notice';
import { SelfieComparison } from '../../flags/SelfieComparison';
import { Section } from '../../layout/Section';
import { ShiftTrailMap } from '../../maps/ShiftTrailMap';
import { PhoneSharers } from '../../presence/PhoneSharers';
import { ShiftChecks } from '../../presence/ShiftChecks';
import { Txt } from '../../text/Txt';
import { joined } from '../useWording';

/** The trail, the selfies and any refused attempts. */
export function Evidence({ statement }: { statement: Statement }) {
  const { t } = useTranslation('timesheets');
  const format = useFormat();
  const { shiftId, memberId, clockInAt, refusedAttempts, strayPings } =
    statement;
  const ofShift = { params: { id: shiftId }, query: {} };
  const events = evidenceApi.useShiftEventsQuery(ofShift);
  const attempts = timesheetsApi.useShiftAttemptsQuery(ofShift, {
    skip: refusedAttempts === 0,
  });

  return (
    <>
      {(clockInAt || strayPings > 0) && (
        <Section title={t('section.trail')}>
          {!clockInAt && (
            <Notice
              tone="warn"
              message={t('strayPings', { count: strayPings })}
            />
          )}
          <ShiftTrailMap shiftId={shiftId} style={styles.map} />
        </Section>
      )}
      <FailureNotice error={events.error} onRetry={events.refetch} />
      {!!events.currentData?.length && (
        <Section title={t('section.selfies')}>
          <SelfieComparison memberId={memberId} events={events.currentData} />
        </Section>
      )}
      {events.currentData && <UnmatchedFaces shift={statement} />}
      {statement.marks.includes('shared_phone') && (
        <PhoneSharers shiftId={shiftId} withSelfies />
      )}
      {clockInAt && <ShiftChecks shiftId={shiftId} />}
      <FailureNotice error={attempts.error} onRetry={attempts.refetch} />
      {!!attempts.currentData?.length && (
        <Section title={t('mark.refused_attempts')}>
          {attempts.currentData.map(attempt => (
            <Card key={attempt.id} bar="warn">
              <Txt variant="label">
                {joined(
                  t(`attempt.${attempt.kind}`),
                  format.dateTime(attempt.at),
                  attempt.memberId !== memberId && attempt.memberName,
                )}
              </Txt>
              <Txt>{translateMessage(attempt.reason)}</Txt>
              {attempt.insideAor && (
                <Txt tone="muted">{t('attempt.inside')}</Txt>
              )}
              <SelfieComparison
                memberId={attempt.memberId}
                events={[attempt]}
              />
            </Card>
          ))}
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({ map: { height: 340 } });
