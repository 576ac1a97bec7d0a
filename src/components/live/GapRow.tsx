import type { Post } from '@guard/core/schemas/post';
import type { Shift } from '@guard/core/schemas/shift';
import { useNavigation } from '@react-navigation/native';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import LogOut from 'lucide-react-native/icons/log-out';
import type { LucideIcon } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCanCommand } from '../../hooks/useCanCommand';
import { useFormat } from '../../hooks/useFormat';
import { space } from '../../themes/metrics';
import { useTheme } from '../../themes/theme';
import { PillButton, type PillButtonProps } from '../buttons/PillButton';
import { Txt } from '../text/Txt';

interface Props {
  icon: LucideIcon;
  title: string;
  detail: string;
  remedy?: PillButtonProps;
}

/** Why a post has nobody, and the way to fill it. */
function GapRow({ icon: Icon, title, detail, remedy }: Props) {
  const { colors } = useTheme();
  const canCommand = useCanCommand();
  return (
    <View style={styles.row}>
      <View style={styles.icon}>
        <Icon size={18} color={colors.muted} aria-hidden />
      </View>
      <View style={styles.words}>
        <Txt>{title}</Txt>
        <Txt variant="caption" tone="muted">
          {detail}
        </Txt>
        {canCommand && remedy && (
          <PillButton variant="secondary" style={styles.remedy} {...remedy} />
        )}
      </View>
    </View>
  );
}

export function DepartureRow(props: {
  shift: Shift;
  onRelieve: (shift: Shift) => void;
}) {
  const { t } = useTranslation('live');
  const format = useFormat();
  const { shift } = props;
  const { relieverName, postName } = shift;
  const how =
    (shift.closedBy !== 'clock_out' && shift.endedHow) || 'clockedOut';
  const left = t(`departure.${how}`, {
    time: format.time(shift.closedAt ?? shift.endedAt!),
    end: format.time(shift.endAt),
  });
  return (
    <GapRow
      icon={LogOut}
      title={shift.memberName}
      detail={
        relieverName ? `${left} ${t('relieverSent', { relieverName })}` : left
      }
      remedy={
        relieverName || shift.overridden
          ? undefined
          : {
              label: t('relieve.action'),
              spokenLabel: `${t('relieve.action')}: ${postName}`,
              onPress: () => props.onRelieve(shift),
            }
      }
    />
  );
}

export function UnrosteredRow({ post }: { post: Post }) {
  const { t } = useTranslation(['live', 'roster']);
  const navigation = useNavigation();
  return (
    <GapRow
      icon={CalendarOff}
      title={t('unrostered')}
      detail={t('unrosteredMeans')}
      remedy={{
        label: t('roster:assign'),
        spokenLabel: `${t('roster:assign')}: ${post.name}`,
        onPress: () =>
          navigation.navigate('ShiftForm', { postId: post.id, from: 'now' }),
      }}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: 6,
  },
  icon: { paddingTop: space.md },
  words: { flex: 1 },
  remedy: { alignSelf: 'flex-start', marginTop: space.sm },
});
