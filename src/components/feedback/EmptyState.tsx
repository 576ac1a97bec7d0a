import type { LucideIcon } from 'lucide-react-native';
import Inbox from 'lucide-react-native/icons/inbox';
import { View } from 'react-native';
import { radius, space } from '../../themes/metrics';
import { themedStyles, useTheme } from '../../themes/theme';
import { PillButton, type PillButtonProps } from '../buttons/PillButton';
import { Txt } from '../text/Txt';

export interface EmptyStateProps {
  icon?: LucideIcon;
  title: string;
  /** What to do next. */
  message?: string;
  action?: PillButtonProps;
}

export function EmptyState({
  icon: Icon = Inbox,
  title,
  message,
  action,
}: EmptyStateProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.state}>
      <View style={styles.disc}>
        <Icon size={space.xxl} color={colors.muted} aria-hidden />
      </View>
      <Txt variant="heading" align="center">
        {title}
      </Txt>
      {!!message && (
        <Txt tone="muted" align="center">
          {message}
        </Txt>
      )}
      {action && <PillButton {...action} style={styles.action} />}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  state: {
    alignItems: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 420,
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xxl,
  },
  disc: {
    padding: space.lg,
    marginBottom: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.field,
  },
  action: { marginTop: space.sm },
}));
