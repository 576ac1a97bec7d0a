import type { LiveState } from '@guard/core/schemas/live';
import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { radius } from '../../../themes/metrics';
import { themedStyles, useTheme } from '../../../themes/theme';

interface Props {
  state: LiveState;
  /** The latest ping speaks against the state. */
  doubted?: boolean;
  size?: number;
}

/** A guard's state, told by shape as well as colour. Only the triangle is an SVG, which costs several views. */
export const StateGlyph = memo(function ({ state, doubted, size = 16 }: Props) {
  const { colors } = useTheme();
  const styles = useStyles();
  if (state === 'outside') {
    return (
      <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
        <Path
          d="M12 1.2 23.2 21.5H0.8Z"
          fill={colors.bad.fill}
          stroke={colors.ground}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
      </Svg>
    );
  }
  const shape = styles[doubted ? 'doubted' : state] ?? styles.stale;
  return <View style={[shape, { width: size - 2, height: size - 2 }]} />;
});

const useStyles = themedStyles(colors => {
  const disc = {
    margin: 1,
    borderWidth: 1,
    borderColor: colors.ground,
    borderRadius: radius.pill,
  };
  return {
    on_post: { ...disc, backgroundColor: colors.good.fill },
    doubted: { ...disc, borderWidth: 4, borderColor: colors.warn.text },
    stale: { ...disc, borderRadius: 2, backgroundColor: colors.neutral.fill },
    not_clocked_in: {
      ...disc,
      borderWidth: 2,
      borderColor: colors.text,
      backgroundColor: colors.ground,
    },
  };
});
