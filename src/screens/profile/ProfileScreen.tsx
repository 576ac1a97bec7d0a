import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MenuRow } from '../../components/buttons/MenuRow';
import { MemberPortrait } from '../../components/guards/MemberPortrait';
import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { ChoiceChips } from '../../components/inputs/Chips';
import { SwitchRow } from '../../components/inputs/ToggleRows';
import { Divider } from '../../components/layout/Divider';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import type { ScreenProps } from '../../constants/routes';
import { confirm } from '../../hooks/useQuestion';
import { useSession } from '../../hooks/useSession';
import { useSignOutWarnings } from '../../hooks/useSignOutWarnings';
import { LANGUAGE_NAMES } from '../../i18n/i18n';
import { preferences, preferencesSchema } from '../../redux/preferences';
import { useStoreDispatch, useStoreSelector } from '../../redux/store';
import { signOut } from '../../services/account/account';

const { themeChosen, languageChosen } = preferences.actions;

const LANGUAGES = preferencesSchema.shape.language.options.map(value => ({
  value,
  label: LANGUAGE_NAMES[value],
}));

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>) {
  const { t } = useTranslation(['profile', 'privacy']);
  const { member, agency } = useSession();
  const dispatch = useStoreDispatch();
  const { theme, language } = useStoreSelector(state => state.preferences);
  const warnings = useSignOutWarnings();

  async function warnAndSignOut() {
    const isSure =
      warnings.length === 0 ||
      (await confirm({
        title: t('signOut.title'),
        message: warnings.join('\n\n'),
        confirmLabel: t('signOut.anyway'),
        cancelLabel: t('signOut.stay'),
        danger: true,
      }));
    if (isSure) {
      await signOut();
    }
  }

  return (
    <ScreenFrame
      header={<ScreenHeader back title={t('title')} subtitle={agency.name} />}
    >
      <MemberPortrait member={member} />
      <Divider />
      <SwitchRow
        label={t('darkMode')}
        value={theme === 'dark'}
        onChange={isDark => dispatch(themeChosen(isDark ? 'dark' : 'light'))}
      />
      <ChoiceChips
        label={t('language')}
        choices={LANGUAGES}
        value={language}
        onChange={chosen => dispatch(languageChosen(chosen))}
      />
      <Divider />
      <View>
        <MenuRow
          icon={KeyRound}
          label={t('password.title')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <MenuRow
          icon={ShieldCheck}
          label={t('privacy:title')}
          onPress={() => navigation.navigate('PrivacyNotice')}
        />
        <MenuRow
          icon={LogOut}
          tone="bad"
          label={t('signOut.action')}
          onPress={warnAndSignOut}
        />
      </View>
    </ScreenFrame>
  );
}
