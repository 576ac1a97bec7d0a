import { Text, View } from 'react-native';
import { space } from '../../../themes/metrics';
import { themedStyles } from '../../../themes/theme';
import { fonts } from '../../../themes/typography';
import type { Insets, Viewport } from '../scene/camera';
import { distanceText } from '../scene/distanceText';
import { useMapGround } from '../scene/mapColors';
import { gridScale } from './gridScale';

export function ScaleBar(props: { viewport: Viewport; insets: Insets }) {
  const styles = useStyles();
  const { ground } = useMapGround();
  const { metres, pixels } = gridScale(props.viewport);
  const { left, bottom } = props.insets;
  return (
    <View
      style={[
        styles.scale,
        { left: left + space.md, bottom: bottom + space.md },
      ]}
    >
      <Text style={[styles.length, { backgroundColor: ground }]}>
        {distanceText(metres)}
      </Text>
      <View style={[styles.bar, { width: pixels }]} />
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  scale: { position: 'absolute', pointerEvents: 'none' },
  length: {
    alignSelf: 'flex-start',
    paddingRight: space.xs,
    fontFamily: fonts.medium,
    fontSize: 12,
    color: colors.muted,
  },
  bar: {
    height: 6,
    borderWidth: 1.5,
    borderTopWidth: 0,
    borderColor: colors.muted,
  },
}));
