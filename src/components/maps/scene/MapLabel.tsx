import { memo } from 'react';
import { Text, View } from 'react-native';
import { radius } from '../../../themes/metrics';
import { themedStyles } from '../../../themes/theme';
import { fonts } from '../../../themes/typography';
import { LABEL_SIZE } from './areaLayout';

interface Props {
  text: string;
  alert?: boolean;
}

/** For the eye only: a pin or the list beside the map says the same to a screen reader. */
export const MapLabel = memo(function ({ text, alert }: Props) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.slot}>
      <Text
        numberOfLines={1}
        allowFontScaling={false}
        style={[styles.text, alert && styles.alert]}
      >
        {text}
      </Text>
    </View>
  );
});

const useStyles = themedStyles(colors => ({
  slot: { ...LABEL_SIZE, alignItems: 'center', justifyContent: 'center' },
  text: {
    maxWidth: LABEL_SIZE.width,
    paddingHorizontal: 6,
    borderRadius: radius.small,
    overflow: 'hidden',
    fontFamily: fonts.medium,
    fontSize: 12,
    lineHeight: 20,
    color: colors.text,
    backgroundColor: colors.raised,
  },
  alert: { color: colors.bad.text, backgroundColor: colors.bad.tint },
}));
