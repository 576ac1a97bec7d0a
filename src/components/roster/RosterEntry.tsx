import { heldSpans } from '@guard/core/roster/heldTime';
import type { Shift } from '@guard/core/schemas/shift';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { Row } from '../layout/Stack';
import { instantsOf } from '../shift-actions/actedShift';
import { badgesOf } from '../shift-actions/shiftBadges';
import { Badges } from '../text/Badge';
import { Txt } from '../text/Txt';

/** A shift that a commander cut short is shown only as far as it held its guard. */
export function RosterEntry({ shift, title }: { shift: Shift; title: string }) {
  const { t } = useTranslation('roster');
  const format = useFormat();
  const isCancelled = shift.status === 'cancelled';
  const endAt = heldSpans(instantsOf(shift))[0]?.to ?? shift.endAt;
  const times = format.timeRange(shift.startAt, endAt);
  return (
    <>
      <Txt
        variant="label"
        tone={isCancelled ? 'muted' : 'plain'}
        style={isCancelled && styles.struck}
      >
        {title}
      </Txt>
      <Row wrap gap="xs" style={styles.apart}>
        <Txt variant="caption" tone="muted">
          {format.dateOf(endAt) === format.dateOf(shift.startAt)
            ? times
            : t('intoNextDay', { times })}
        </Txt>
        <Badges badges={badgesOf(shift)} />
      </Row>
      {!!shift.relieverName && (
        <Txt variant="caption">
          {t('takenOverBy', { name: shift.relieverName })}
        </Txt>
      )}
      {!!shift.endNote && (
        <Txt variant="caption" tone="muted">
          {shift.endNote}
        </Txt>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  apart: { justifyContent: 'space-between' },
  struck: { textDecorationLine: 'line-through' },
});
