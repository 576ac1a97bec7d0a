import { Image, View } from 'react-native';
import type { Tone } from '../../themes/colors';
import { radius } from '../../themes/metrics';
import { themedStyles, useTheme } from '../../themes/theme';
import { Txt } from '../text/Txt';

interface Props {
  name: string;
  photoUri?: string;
  size?: number;
  /** A status dot. Say the status in words nearby too. */
  dot?: Tone;
}

function initialsOf(name: string) {
  const letters = name.match(/(?:^|\s)\p{L}/gu) ?? [];
  return [letters[0], letters.slice(1).at(-1)]
    .map(letter => letter?.trim().toUpperCase())
    .join('');
}

export function Avatar({ name, photoUri, size = 40, dot }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const disc = { width: size, height: size, borderRadius: size / 2 };
  return (
    <View aria-hidden style={[styles.avatar, disc]}>
      {photoUri ? (
        <Image source={{ uri: photoUri }} style={disc} />
      ) : (
        <Txt
          variant="label"
          allowFontScaling={false}
          style={{ fontSize: size * 0.38, lineHeight: size * 0.55 }}
        >
          {initialsOf(name)}
        </Txt>
      )}
      {dot && (
        <View style={[styles.dot, { backgroundColor: colors[dot].fill }]} />
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.neutral.tint,
  },
  dot: {
    position: 'absolute',
    right: -1,
    bottom: -1,
    width: 14,
    height: 14,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.ground,
  },
}));
