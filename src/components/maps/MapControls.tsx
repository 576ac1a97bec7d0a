import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapIcon from 'lucide-react-native/icons/map';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Satellite from 'lucide-react-native/icons/satellite';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { iconSize, radius, space, TOUCH_TARGET } from '../../themes/metrics';
import { themedStyles, useTheme } from '../../themes/theme';
import type { Insets } from './scene/camera';

interface Props {
  insets: Insets;
  onRecentre: () => void;
  onZoom?: (steps: number) => void;
  satellite: boolean;
  /** Left out on the grid. */
  onSatellite?: (isOn: boolean) => void;
}

export const MapControls = memo(function ({
  insets,
  onRecentre,
  onZoom,
  satellite,
  onSatellite,
}: Props) {
  const { t } = useTranslation('maps');
  const styles = useStyles();
  const { colors } = useTheme();

  const control = (Icon: typeof Plus, label: string, onPress: () => void) => (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [styles.control, pressed && styles.pressed]}
    >
      <Icon size={iconSize.medium} color={colors.text} />
    </Pressable>
  );

  // Google's map has its terms along the bottom edge.
  const bottom = insets.bottom + (onSatellite ? space.xl : space.md);
  const place = {
    top: insets.top + space.md,
    right: insets.right + space.md,
    bottom,
  };
  return (
    <View style={[styles.column, place]}>
      <View style={styles.group}>
        {control(LocateFixed, t('recentre'), onRecentre)}
      </View>
      {onZoom && (
        <View style={styles.group}>
          {control(Plus, t('zoomIn'), () => onZoom(1))}
          {control(Minus, t('zoomOut'), () => onZoom(-1))}
        </View>
      )}
      {onSatellite && (
        <View style={styles.group}>
          {control(
            satellite ? MapIcon : Satellite,
            t(satellite ? 'streetMap' : 'satellite'),
            () => onSatellite(!satellite),
          )}
        </View>
      )}
    </View>
  );
});

const useStyles = themedStyles(colors => ({
  // Up the right edge, and into a second column on a low map.
  column: {
    position: 'absolute',
    left: 0,
    flexDirection: 'column-reverse',
    flexWrap: 'wrap-reverse',
    alignContent: 'flex-start',
    alignItems: 'flex-start',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  group: {
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.raised,
    overflow: 'hidden',
  },
  control: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { backgroundColor: colors.ripple },
}));
