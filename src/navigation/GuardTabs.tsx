import CalendarDays from 'lucide-react-native/icons/calendar-days';
import House from 'lucide-react-native/icons/house';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Tappable } from '../components/buttons/Tappable';
import { ClockButton } from '../components/duty/ClockButton';
import { Logo } from '../components/layout/Logo';
import { Txt } from '../components/text/Txt';
import { useObservable } from '../hooks/useObservable';
import { FirstRunScreen } from '../screens/duty/FirstRunScreen';
import { GuardHomeScreen } from '../screens/duty/GuardHomeScreen';
import { MyTimesheetScreen } from '../screens/timesheets/MyTimesheetScreen';
import { handset } from '../services/device/handset';
import { privacyStore } from '../services/permissions/privacy';
import { holdPosition } from '../services/position/position';
import { iconSize, radius, space } from '../themes/metrics';
import { themedStyles, useTheme } from '../themes/theme';
import { CurvedTabs, type CurvedTabProps } from './curvedTabs';

const ICONS = { GuardHome: House, MyTimesheet: CalendarDays };

/** On a desk, the guard's tabs keep to a large phone's width. */
const WIDEST = 520;
const BAR_HEIGHT = 72;
const NOTCH_WIDTH = 60;
const SMALLEST_BUTTON = 60;

export function GuardTabs() {
  const { acknowledged } = useObservable(privacyStore);
  return handset.canClockIn() && !acknowledged ? <FirstRunScreen /> : <Tabs />;
}

function Tabs() {
  const { t } = useTranslation('app');
  const styles = useStyles();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const width = Math.min(useWindowDimensions().width, WIDEST);
  // The library scales its sizes by the screen's, so the height is measured.
  const [barHeight, setBarHeight] = useState(BAR_HEIGHT);

  // Biometric Check opens above the tabs, so GPS is warm by its last step.
  useEffect(() => (handset.canClockIn() ? holdPosition() : undefined), []);

  return (
    <View style={styles.ground}>
      <View style={[styles.column, { width, paddingBottom: bottom }]}>
        <CurvedTabs.Navigator
          // The library reads its width only once.
          key={width}
          initialRouteName="GuardHome"
          width={width}
          height={BAR_HEIGHT}
          circleWidth={NOTCH_WIDTH}
          bgColor={colors.tabBar}
          borderColor={colors.line}
          borderWidth={1}
          screenOptions={{
            headerShown: false,
            sceneStyle: { paddingBottom: barHeight },
          }}
          renderCircle={() => (
            <View
              onLayout={({ nativeEvent }) =>
                setBarHeight(known => nativeEvent.layout.height || known)
              }
              style={[styles.notch, { width: barHeight * 1.2 }]}
            >
              <View style={[styles.raised, { bottom: barHeight * 0.42 }]}>
                {handset.canClockIn() ? (
                  <ClockButton
                    size={Math.max(barHeight * 0.95, SMALLEST_BUTTON)}
                  />
                ) : (
                  <Logo size={barHeight * 0.9} />
                )}
              </View>
            </View>
          )}
          tabBar={renderTab}
        >
          <CurvedTabs.Screen
            name="GuardHome"
            position="LEFT"
            component={GuardHomeScreen}
            options={{ title: t('tab.GuardHome') }}
          />
          <CurvedTabs.Screen
            name="MyTimesheet"
            position="RIGHT"
            component={MyTimesheetScreen}
            options={{ title: t('tab.MyTimesheet') }}
          />
        </CurvedTabs.Navigator>
      </View>
    </View>
  );
}

const renderTab = (tab: CurvedTabProps) => <Tab {...tab} />;

function Tab({ routeName: name, selectedTab, navigate }: CurvedTabProps) {
  const selected = name === selectedTab;
  const { t } = useTranslation('app');
  const styles = useStyles();
  const { colors } = useTheme();
  const Icon = ICONS[name];
  return (
    // The library has no wrapper around both tabs that could take this role.
    <View role="tablist">
      <Tappable
        role="tab"
        aria-label={t(`tab.${name}`)}
        aria-selected={selected}
        onPress={() => navigate(name)}
        style={styles.tab}
      >
        <Icon
          size={iconSize.large}
          color={selected ? colors.good.text : colors.muted}
          aria-hidden
        />
        <Txt
          variant="caption"
          tone={selected ? 'good' : 'muted'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
        >
          {t(`tab.${name}`)}
        </Txt>
      </Tappable>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  ground: { flex: 1, alignItems: 'center', backgroundColor: colors.ground },
  column: {
    flex: 1,
    backgroundColor: colors.tabBar,
  },
  notch: { alignItems: 'center' },
  // The rim keeps the button apart from whatever scrolls beneath it.
  raised: {
    position: 'absolute',
    padding: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.ground,
  },
  tab: { alignItems: 'center', justifyContent: 'center', gap: 2 },
}));
