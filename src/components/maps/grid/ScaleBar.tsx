import { Text, View } from 'react-native';
import { radius, space } from '../../../themes/metrics';
import { themedStyles } from '../../../themes/theme';
import { fonts } from '../../../themes/typography';
import type { Box } from '../scene/areaLayout';
import { distanceText } from '../scene/distanceText';
import { useMapGround } from '../scene/mapColors';
import type { SurfaceProps } from '../scene/surface';
import { gridScale } from './gridScale';
import { centredOn } from './placement';

const HEIGHT = 30;
const GOOGLE_LOGO_HEIGHT = 30;

type Props = Pick<SurfaceProps, 'viewport' | 'insets' | 'hasTiles'>;

export function scaleBarBox({ viewport, insets, hasTiles }: Props): Box {
  const width = gridScale(viewport).pixels + 2 * space.xs;
  const bottom = insets.bottom + (hasTiles ? GOOGLE_LOGO_HEIGHT : space.sm);
  return {
    x: insets.left + space.sm + width / 2,
    y: viewport.height - bottom - HEIGHT / 2,
    width,
    height: HEIGHT,
  };
}

export function ScaleBar(props: Props) {
  const styles = useStyles();
  const { ground } = useMapGround();
  const { x, y, ...size } = scaleBarBox(props);
  return (
    <View
      style={[
        styles.scale,
        centredOn({ x, y }, size),
        size,
        { backgroundColor: `${ground}CC` },
      ]}
    >
      <Text allowFontScaling={false} style={styles.length}>
        {distanceText(gridScale(props.viewport).metres)}
      </Text>
      <View style={styles.bar} />
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  scale: {
    padding: space.xs,
    borderRadius: radius.small,
    pointerEvents: 'none',
  },
  length: {
    fontFamily: fonts.medium,
    fontSize: 12,
    lineHeight: 16,
    color: colors.muted,
  },
  bar: {
    height: 6,
    borderWidth: 1.5,
    borderTopWidth: 0,
    borderColor: colors.muted,
  },
}));
