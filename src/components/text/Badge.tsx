import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../themes/colors';
import { radius, space } from '../../themes/metrics';
import { useTheme } from '../../themes/theme';
import { Txt } from './Txt';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Badge({ label, tone = 'neutral', icon: Icon }: BadgeProps) {
  const { tint, text } = useTheme().colors[tone];
  return (
    <View style={[styles.badge, { backgroundColor: tint }]}>
      {Icon && <Icon size={14} color={text} aria-hidden />}
      <Txt variant="caption" tone={tone} style={styles.label}>
        {label}
      </Txt>
    </View>
  );
}

export function Badges({ badges }: { badges: readonly BadgeProps[] }) {
  return (
    badges.length > 0 && (
      <View style={styles.row}>
        {badges.map((badge, index) => (
          <Badge key={index} {...badge} />
        ))}
      </View>
    )
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.small,
  },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: space.xs },
});
