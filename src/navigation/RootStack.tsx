import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { CrashBoundary } from '../components/feedback/CrashBoundary';
import type { StackParams } from '../constants/routes';
import { useObservable } from '../hooks/useObservable';
import { SessionContext } from '../hooks/useSession';
import { AcceptInviteScreen } from '../screens/sign-in/AcceptInviteScreen';
import { SetUpScreen } from '../screens/sign-in/SetUpScreen';
import { SignInScreen } from '../screens/sign-in/SignInScreen';
import { hideSplash } from '../services/device/splash';
import { session } from '../services/session/session';
import { flagNews } from '../services/watch/flagNews';
import { toNavigationTheme } from '../themes/navigationTheme';
import { useTheme } from '../themes/theme';
import { linking } from './linking';
import { navigationRef } from './navigationRef';
import { RoleTabs } from './RoleTabs';
import { StackLayout, type StackLayoutProps } from './StackLayout';
import { stackRoutes } from './stackRoutes';

const Stack = createNativeStackNavigator<StackParams>();

const layout = ({ state, children }: StackLayoutProps) => (
  <StackLayout state={state}>{children}</StackLayout>
);

const screenLayout = ({ children }: PropsWithChildren) => (
  <CrashBoundary scope="screen">{children}</CrashBoundary>
);

export function RootStack() {
  const { t } = useTranslation('app');
  const theme = useTheme();
  const navigationTheme = useMemo(() => toNavigationTheme(theme), [theme]);
  const signedIn = useObservable(session);
  const ringing = useObservable(flagNews, news => news?.ringing.length);
  const member = signedIn?.member;
  // No screen outlives the member, or the role, that it was opened for.
  const owner = member ? `${member.id} ${member.role}` : 'nobody';

  return (
    <SessionContext value={signedIn}>
      <NavigationContainer
        ref={navigationRef}
        theme={navigationTheme}
        linking={linking}
        documentTitle={{
          formatter: options =>
            (ringing ? `(${ringing}) ` : '') +
            [options?.title, t('name')].filter(Boolean).join(' · '),
        }}
        onReady={hideSplash}
      >
        <Stack.Navigator
          layout={layout}
          screenLayout={screenLayout}
          screenOptions={{ headerShown: false }}
          // A link opened while signed out is followed after sign-in.
          UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
        >
          <Stack.Group navigationKey={owner}>
            {member ? (
              <Stack.Screen name="Tabs" component={RoleTabs} />
            ) : (
              <Stack.Screen name="SignIn" component={SignInScreen} />
            )}
            {stackRoutes
              .filter(
                ([, { roles }]) =>
                  member && (roles === 'any' || roles.includes(member.role)),
              )
              .map(([name, { component }]) => (
                <Stack.Screen key={name} name={name} component={component} />
              ))}
          </Stack.Group>
          {/* These open whoever is signed in, or nobody. */}
          <Stack.Screen name="SetUp" component={SetUpScreen} />
          <Stack.Screen name="AcceptInvite" component={AcceptInviteScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </SessionContext>
  );
}
