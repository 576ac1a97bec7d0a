import { LIVE_STATES, type LiveState } from '@guard/core/schemas/live';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { radius, space } from '../../themes/metrics';
import { themedStyles } from '../../themes/theme';
import { Tappable } from '../buttons/Tappable';
import { Row } from '../layout/Stack';
import { StateGlyph } from '../maps/scene/StateGlyph';
import { Txt } from '../text/Txt';

interface Props {
  counts: Record<LiveState, number>;
  chosen: LiveState | undefined;
  onToggle: (state: LiveState) => void;
}

/** The map's legend, its totals and its filter in one. */
export function StateCounts({ counts, chosen, onToggle }: Props) {
  const { t } = useTranslation('live');
  const styles = useStyles();
  return (
    <Row
      role="group"
      aria-label={t('filterByState')}
      gap="xs"
      style={styles.row}
    >
      {LIVE_STATES.map(state => (
        <Count
          key={state}
          state={state}
          count={counts[state]}
          isChosen={state === chosen}
          onToggle={onToggle}
        />
      ))}
    </Row>
  );
}

const Count = memo(function (props: {
  state: LiveState;
  count: number;
  isChosen: boolean;
  onToggle: Props['onToggle'];
}) {
  const { state, count, isChosen } = props;
  const { t } = useTranslation('maps');
  const styles = useStyles();
  const isAlarming = state === 'outside' && count > 0;
  return (
    <Tappable
      role="checkbox"
      aria-checked={isChosen}
      aria-label={`${count} ${t(`state.${state}`)}`}
      onPress={() => props.onToggle(state)}
      style={[
        styles.count,
        isAlarming && styles.alarming,
        isChosen && styles.chosen,
      ]}
    >
      <Row gap="xs">
        <StateGlyph state={state} size={14} />
        <Txt variant="heading" tone={isAlarming ? 'bad' : 'plain'}>
          {count}
        </Txt>
      </Row>
      <Txt
        variant="caption"
        tone={isChosen ? 'plain' : 'muted'}
        align="center"
        style={styles.name}
      >
        {t(`state.${state}`)}
      </Txt>
    </Tappable>
  );
});

const useStyles = themedStyles(colors => ({
  row: {
    alignItems: 'stretch',
    paddingHorizontal: space.lg,
    paddingBottom: space.sm,
  },
  count: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    padding: space.xs,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: colors.field,
  },
  alarming: { backgroundColor: colors.bad.tint },
  chosen: { borderColor: colors.text },
  name: { fontSize: 12, lineHeight: 16 },
}));
