import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../themes/colors';
import { iconSize, radius, space } from '../../themes/metrics';
import { useTheme } from '../../themes/theme';
import { Txt } from '../text/Txt';
import { Tappable } from './Tappable';

interface Props {
  icon: LucideIcon;
  label: string;
  detail?: string;
  tone?: Tone;
  disabled?: boolean;
  onPress: () => void;
}

export function MenuRow({ icon: Icon, label, detail, tone, ...press }: Props) {
  const { colors } = useTheme();
  return (
    <Tappable {...press} style={styles.row}>
      <Icon
        size={iconSize.large}
        color={tone ? colors[tone].text : colors.text}
        aria-hidden
      />
      <View style={styles.words}>
        <Txt variant="label" tone={tone}>
          {label}
        </Txt>
        {!!detail && (
          <Txt variant="caption" tone="muted">
            {detail}
          </Txt>
        )}
      </View>
      <ChevronRight size={iconSize.medium} color={colors.muted} aria-hidden />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.small,
  },
  words: { flex: 1 },
});
