import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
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
}

export const MapControls = memo(function ({
  insets,
  onRecentre,
  onZoom,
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

  return (
    <View
      style={[
        styles.column,
        { right: insets.right + space.md, bottom: insets.bottom + space.md },
      ]}
    >
      {onZoom && (
        <View style={styles.group}>
          {control(Plus, t('zoomIn'), () => onZoom(1))}
          {control(Minus, t('zoomOut'), () => onZoom(-1))}
        </View>
      )}
      <View style={styles.group}>
        {control(LocateFixed, t('recentre'), onRecentre)}
      </View>
    </View>
  );
});

const useStyles = themedStyles(colors => ({
  column: { position: 'absolute', gap: space.sm },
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
