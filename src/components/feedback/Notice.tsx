import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../themes/colors';
import { iconSize, radius, space } from '../../themes/metrics';
import { useTheme } from '../../themes/theme';
import { PillButton, type PillButtonProps } from '../buttons/PillButton';
import { Txt } from '../text/Txt';

interface Props {
  tone?: Tone;
  icon?: LucideIcon;
  title?: string;
  message: string;
  action?: PillButtonProps;
  /** A quieter one beside it, such as Dismiss. */
  otherAction?: PillButtonProps;
}

const TONE_ICONS: Record<Tone, LucideIcon> = {
  good: CircleCheck,
  bad: CircleAlert,
  warn: TriangleAlert,
  neutral: Info,
};

export function Notice({
  tone = 'neutral',
  icon: Icon = TONE_ICONS[tone],
  title,
  message,
  action,
  otherAction,
}: Props) {
  const { tint, text } = useTheme().colors[tone];
  return (
    <View style={[styles.notice, { backgroundColor: tint }]}>
      <Icon size={iconSize.medium} color={text} aria-hidden />
      <View style={styles.body}>
        <View
          accessible
          role={tone === 'bad' ? 'alert' : 'status'}
          style={styles.words}
        >
          {!!title && (
            <Txt variant="label" tone={tone}>
              {title}
            </Txt>
          )}
          <Txt>{message}</Txt>
        </View>
        {(action || otherAction) && (
          <View style={styles.actions}>
            {action && <PillButton variant="secondary" {...action} />}
            {otherAction && <PillButton variant="quiet" {...otherAction} />}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.card,
  },
  body: { flex: 1, alignItems: 'flex-start', gap: space.sm },
  actions: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.xs,
  },
  words: { alignSelf: 'stretch' },
});
