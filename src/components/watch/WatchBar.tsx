import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCanCommand } from '../../hooks/useCanCommand';
import { useMyPosts } from '../../hooks/useMyPosts';
import { useObservable } from '../../hooks/useObservable';
import { alarm } from '../../services/watch/alarm';
import { onWatch } from '../../services/watch/watch';
import { iconSize, radius, space } from '../../themes/metrics';
import { themedStyles, useTheme } from '../../themes/theme';
import { Tappable } from '../buttons/Tappable';
import { Row } from '../layout/Stack';
import { Txt } from '../text/Txt';

/** Whose posts are shown, and whether an alarm would be heard. */
export function WatchBar() {
  const styles = useStyles();
  const navigation = useNavigation();
  const open = () => navigation.navigate('Watch');
  return (
    useCanCommand() && (
      <Row wrap gap="xs" style={styles.bar}>
        <PostScope onChoose={open} />
        <AlarmStatus onOpen={open} />
      </Row>
    )
  );
}

function PostScope({ onChoose }: { onChoose: () => void }) {
  const { t } = useTranslation('watch');
  const styles = useStyles();
  const { colors } = useTheme();
  const { hasChosen, only, showAll } = useMyPosts();
  if (!hasChosen) {
    return (
      <Tappable onPress={onChoose} style={[styles.track, styles.segment]}>
        <MapPinned size={iconSize.small} color={colors.muted} aria-hidden />
        <Txt variant="label">{t('myPosts')}</Txt>
      </Tappable>
    );
  }
  return (
    <View role="radiogroup" aria-label={t('postsShown')} style={styles.track}>
      {[false, true].map(isAll => {
        const checked = isAll === !only;
        return (
          <Tappable
            key={String(isAll)}
            role="radio"
            aria-checked={checked}
            onPress={only && !isAll ? onChoose : () => showAll(isAll)}
            style={[styles.segment, checked && styles.checked]}
          >
            <Txt variant="label" tone={checked ? 'good' : 'plain'}>
              {t(isAll ? 'allPosts' : 'myPosts')}
            </Txt>
          </Tappable>
        );
      })}
    </View>
  );
}

function AlarmStatus({ onOpen }: { onOpen: () => void }) {
  const { t } = useTranslation('watch');
  const styles = useStyles();
  const { colors } = useTheme();
  const obstacle = useObservable(alarm.obstacle);
  const isWatching = useObservable(onWatch) || alarm.offScreen() === 'always';
  const tone = obstacle ? 'warn' : isWatching ? 'good' : 'neutral';
  const Icon = tone === 'good' ? Bell : BellOff;
  const canAsk = obstacle === 'sound' || obstacle === 'notifications';
  return (
    <Tappable onPress={canAsk ? alarm.allow : onOpen} style={styles.status}>
      <Txt variant="caption" tone={tone} align="right" style={styles.words}>
        {t(
          obstacle
            ? `obstacle.${obstacle}`
            : isWatching
              ? 'onWatch'
              : 'onlyWhileOpen',
        )}
      </Txt>
      <View>
        <Icon size={iconSize.medium} color={colors[tone].text} aria-hidden />
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles(colors => ({
  bar: {
    paddingHorizontal: space.lg,
    paddingBottom: space.sm,
  },
  track: {
    flexDirection: 'row',
    borderRadius: radius.pill,
    backgroundColor: colors.field,
  },
  segment: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.field,
  },
  checked: { borderColor: colors.good.text, backgroundColor: colors.good.tint },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    flexGrow: 1,
    flexBasis: 130,
    gap: space.sm,
    paddingHorizontal: space.xs,
    borderRadius: radius.small,
  },
  words: { flexShrink: 1 },
}));
