import { View } from 'react-native';
import { radius, TOUCH_TARGET } from '../../../themes/metrics';
import { themedStyles } from '../../../themes/theme';
import { OWN_DOT } from './mapColors';

export const DOT_TARGET = { width: TOUCH_TARGET, height: TOUCH_TARGET };

/** The phone's own position, or a handle to drag. */
export function MapDot({ kind }: { kind: 'own' | 'handle' }) {
  const styles = useStyles();
  return (
    <View style={styles.target}>
      <View style={[styles.dot, styles[kind]]} />
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  target: { ...DOT_TARGET, alignItems: 'center', justifyContent: 'center' },
  dot: { width: 20, height: 20, borderRadius: radius.pill, borderWidth: 3 },
  own: { backgroundColor: OWN_DOT.fill, borderColor: OWN_DOT.edge },
  handle: { backgroundColor: colors.ground, borderColor: colors.text },
}));
