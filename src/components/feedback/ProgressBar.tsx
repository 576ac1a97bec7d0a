import { View } from 'react-native';
import { radius, space } from '../../themes/metrics';
import { themedStyles } from '../../themes/theme';
import { Txt } from '../text/Txt';

interface Props {
  label: string;
  /** From 0 to 1. */
  share: number;
}

export function ProgressBar({ label, share }: Props) {
  const styles = useStyles();
  const percent = Math.round(share * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuenow={percent}
    >
      <Txt variant="caption">{label}</Txt>
      <View style={styles.track}>
        <View style={[styles.done, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  track: {
    marginTop: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.line,
    overflow: 'hidden',
  },
  done: { height: space.xs, backgroundColor: colors.good.fill },
}));
