import { View } from 'react-native';
import { space } from '../../themes/metrics';
import { themedStyles } from '../../themes/theme';
import { Txt } from '../text/Txt';

/** Someone's own words; nothing is drawn if there are none. */
export function Quote({ by, words }: { by: string; words: string | null }) {
  const styles = useStyles();
  return words ? (
    <View accessible style={styles.quote}>
      <Txt variant="caption" tone="muted">
        {by}
      </Txt>
      <Txt>{words}</Txt>
    </View>
  ) : null;
}

const useStyles = themedStyles(colors => ({
  quote: {
    paddingLeft: space.md,
    borderLeftWidth: 2,
    borderColor: colors.outline,
  },
}));
