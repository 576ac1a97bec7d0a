import type { SegmentKind, Statement } from '@guard/core/schemas/statement';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';
import { useFormat } from '../../../hooks/useFormat';
import { space } from '../../../themes/metrics';
import { themedStyles } from '../../../themes/theme';
import { Row, Stack } from '../../layout/Stack';
import { Txt } from '../../text/Txt';
import { openClaimsOf } from '../lineFacts';

interface Stretch {
  from: string;
  to: string;
}

/** The shift from start to end. Each kind of time has its own shape as well as colour. */
export function Timeline({ statement }: { statement: Statement }) {
  const { t } = useTranslation('timesheets');
  const format = useFormat();
  const styles = useStyles();
  const styleOf = (kind: SegmentKind | 'paid' | 'claimed') =>
    styles[kind] ?? styles.excused;
  const { segments, startAt, endAt, line } = statement;
  const as = (kind: 'paid' | 'claimed', stretches: Stretch[]) =>
    stretches.map(({ from, to }) => ({ kind, from, to }));
  const paid = as(
    'paid',
    line?.overrideKind || line?.paidElsewhereMin ? statement.paid : [],
  );
  const claimed = as('claimed', openClaimsOf(statement));

  // An override or a claim may reach outside the schedule.
  const edges = [{ from: startAt, to: endAt }, ...paid, ...claimed]
    .flatMap(({ from, to }) => [from, to])
    .map(Date.parse);
  const first = Math.min(...edges);
  const last = Math.max(...edges);
  const percentAt = (instant: string) =>
    (100 * (Date.parse(instant) - first)) / (last - first);
  const place = ({ from, to }: Stretch): ViewStyle => ({
    left: `${percentAt(from)}%`,
    width: `${percentAt(to) - percentAt(from)}%`,
  });
  const describe = (name: string, { from, to }: Stretch) =>
    `${name} ${format.timeRange(from, to)}`;
  const drawn = [...segments, ...paid, ...claimed];
  const spoken = drawn
    .map(each => describe(t(`segment.${each.kind}`), each))
    .join(', ');
  const kinds = [...new Set(drawn.map(each => each.kind))];
  if (drawn.length === 0) {
    return null;
  }

  return (
    <Stack gap="sm">
      <Stack gap="xs" accessible role="img" aria-label={spoken}>
        {[segments, paid, claimed].map(
          (track, index) =>
            track.length > 0 && (
              <View
                key={index}
                style={index === 0 ? styles.track : styles.thinTrack}
              >
                {track.map((each, position) => (
                  <View
                    key={position}
                    style={[styles.placed, styleOf(each.kind), place(each)]}
                  />
                ))}
              </View>
            ),
        )}
        <Row style={styles.axis}>
          {[first, (first + last) / 2, last].map(instant => (
            <Txt key={instant} variant="caption" tone="muted">
              {format.time(instant)}
            </Txt>
          ))}
        </Row>
      </Stack>
      <Row wrap aria-hidden style={styles.legend}>
        {kinds.map(kind => (
          <Row key={kind} gap="xs">
            <View style={styles.swatch}>
              <View style={styleOf(kind)} />
            </View>
            <Txt variant="caption">{t(`segment.${kind}`)}</Txt>
          </Row>
        ))}
      </Row>
    </Stack>
  );
}

const useStyles = themedStyles(colors => {
  const notThere = {
    height: '20%',
    backgroundColor: colors.warn.fill,
  } as const;
  const hollow = { height: '70%', borderWidth: 2 } as const;
  return {
    track: { height: 44, justifyContent: 'center' },
    thinTrack: { height: 4 },
    // A minute of a long shift would otherwise be thinner than a pixel.
    placed: { position: 'absolute', minWidth: 3 },
    axis: { justifyContent: 'space-between' },
    legend: { columnGap: space.lg, rowGap: space.xs },
    swatch: { width: 14, height: 20, justifyContent: 'center' },

    verified: { height: '70%', backgroundColor: colors.good.fill },
    unconfirmed: {
      ...hollow,
      borderColor: colors.good.fill,
      backgroundColor: colors.good.tint,
    },
    breach: { height: '100%', backgroundColor: colors.bad.fill, zIndex: 1 },
    stale: { height: '42%', backgroundColor: colors.neutral.fill, zIndex: 1 },
    late: notThere,
    left_early: notThere,
    absent: { ...hollow, borderColor: colors.bad.fill, borderStyle: 'dashed' },
    remaining: { height: 2, backgroundColor: colors.outline },
    excused: { ...hollow, borderColor: colors.neutral.fill },
    claimed: {
      height: 4,
      borderTopWidth: 4,
      borderStyle: 'dotted',
      borderColor: colors.warn.fill,
    },
    paid: { height: 4, backgroundColor: colors.text },
  };
});
