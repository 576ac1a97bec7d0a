import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../themes/colors';
import { radius, space } from '../../themes/metrics';
import { useTheme } from '../../themes/theme';
import { textVariants } from '../../themes/typography';
import { Row, Stack } from '../layout/Stack';
import { Txt } from '../text/Txt';

export interface GuidanceProps {
  tone: Tone;
  icon: LucideIcon;
  /** Turns the icon into an arrow that agrees with the map, where north is up. */
  turnDeg?: number;
  title: string;
  message: string;
}

/** The one thing to do next, large enough to read at arm's length. */
export function Guidance({
  tone,
  icon: Icon,
  turnDeg = 0,
  title,
  message,
}: GuidanceProps) {
  const { tint, text } = useTheme().colors[tone];
  const disc = {
    backgroundColor: tint,
    transform: [{ rotate: `${turnDeg}deg` }],
  };
  return (
    <Stack gap="sm">
      <Row gap="md">
        <View style={[styles.disc, disc]}>
          <Icon size={26} color={text} aria-hidden />
        </View>
        <Stack grow>
          <Txt
            variant="display"
            role="heading"
            aria-level={2}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </Txt>
        </Stack>
      </Row>
      <Txt style={styles.message}>{message}</Txt>
    </Stack>
  );
}

const { fontSize, lineHeight } = textVariants.heading;

const styles = StyleSheet.create({
  disc: { padding: space.md - 1, borderRadius: radius.pill },
  message: { fontSize, lineHeight },
});
