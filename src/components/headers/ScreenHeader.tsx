import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsWide } from '../../hooks/useIsWide';
import { SessionContext } from '../../hooks/useSession';
import { space } from '../../themes/metrics';
import { IconButton } from '../buttons/IconButton';
import { Txt, type TxtProps } from '../text/Txt';
import { ProfileButton } from './ProfileButton';

interface Props {
  title: string;
  subtitle?: string;
  subtitleTone?: TxtProps['tone'];
  /** A back arrow in place of the avatar, for screens above the tabs. */
  back?: boolean;
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  subtitleTone = 'muted',
  back,
  actions,
}: Props) {
  const { t } = useTranslation('common');
  const navigation = useNavigation();
  const role = useContext(SessionContext)?.member.role;
  // The rail has its own way to Profile.
  const hasSideRail = useIsWide() && role !== 'guard';
  // A screen opened from a link has nothing behind it.
  const goBack = () =>
    navigation.canGoBack() ? navigation.goBack() : navigation.navigate('Tabs');
  return (
    <View style={[styles.header, back && styles.withBack]}>
      {back && (
        <IconButton icon={ArrowLeft} label={t('back')} onPress={goBack} />
      )}
      <View style={styles.titles}>
        <Txt variant="title" role="heading" aria-level={1}>
          {title}
        </Txt>
        {!!subtitle && (
          <Txt variant="caption" tone={subtitleTone}>
            {subtitle}
          </Txt>
        )}
      </View>
      {actions}
      {!back && !hasSideRail && <ProfileButton />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.lg,
    paddingRight: space.md,
    paddingVertical: space.sm,
  },
  withBack: { paddingLeft: space.xs },
  titles: { flex: 1 },
});
