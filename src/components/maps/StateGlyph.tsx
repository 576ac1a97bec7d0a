import type { LiveState } from '@guard/core/schemas/live';
import { memo } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../themes/theme';

interface Props {
  state: LiveState;
  size?: number;
}

/** A guard's state, told by shape as well as colour. */
export const StateGlyph = memo(function ({ state, size = 16 }: Props) {
  const { colors } = useTheme();
  const edge = { stroke: colors.ground, strokeWidth: 1.5 };
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      {state === 'on_post' && (
        <Circle cx={12} cy={12} r={10} fill={colors.good.fill} {...edge} />
      )}
      {state === 'outside' && (
        <Path
          d="M12 1.2 23.2 21.5H0.8Z"
          fill={colors.bad.fill}
          strokeLinejoin="round"
          {...edge}
        />
      )}
      {state === 'stale' && (
        <Rect
          x={2.5}
          y={2.5}
          width={19}
          height={19}
          rx={2}
          fill={colors.neutral.fill}
          {...edge}
        />
      )}
      {state === 'not_clocked_in' && (
        <Circle
          cx={12}
          cy={12}
          r={8.5}
          fill={colors.ground}
          stroke={colors.text}
          strokeWidth={3}
        />
      )}
    </Svg>
  );
});
