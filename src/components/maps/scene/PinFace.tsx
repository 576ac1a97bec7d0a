import type { LiveState } from '@guard/core/schemas/live';
import { memo } from 'react';
import { Text, View } from 'react-native';
import { radius, space, TOUCH_TARGET } from '../../../themes/metrics';
import { themedStyles, useTheme } from '../../../themes/theme';
import { fonts } from '../../../themes/typography';
import { stateTone } from './guardStates';
import { StateGlyph } from './StateGlyph';

const DIGIT_WIDTH = 8;

interface Props {
  state: LiveState;
  tally?: string;
  selected?: boolean;
}

/** A guard's glyph, or a cluster's worst glyph and its size. */
export const PinFace = memo(function ({ state, tally, selected }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.target, pinTarget(tally)]}>
      {tally ? (
        <View
          style={[
            styles.cluster,
            { borderColor: colors[stateTone(state)].fill },
          ]}
        >
          <StateGlyph state={state} size={14} />
          <Text allowFontScaling={false} style={styles.tally}>
            {tally}
          </Text>
        </View>
      ) : (
        <View style={selected && styles.selected}>
          <StateGlyph state={state} size={24} />
        </View>
      )}
    </View>
  );
});

export const pinTarget = (tally = '') => ({
  width: Math.max(TOUCH_TARGET, 38 + tally.length * DIGIT_WIDTH),
  height: TOUCH_TARGET,
});

const useStyles = themedStyles(colors => ({
  target: { alignItems: 'center', justifyContent: 'center' },
  cluster: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    height: 30,
    paddingHorizontal: 6,
    borderRadius: radius.pill,
    borderWidth: 2,
    backgroundColor: colors.raised,
  },
  tally: { fontFamily: fonts.bold, fontSize: 13, color: colors.text },
  selected: {
    padding: 7,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.text,
    backgroundColor: colors.ripple,
  },
}));
