import {
  Fragment,
  useEffect,
  useState,
  type ComponentType,
  type PropsWithChildren,
} from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import {
  CrashBoundary,
  CrashNotice,
} from './src/components/feedback/CrashBoundary';
import { Toasts } from './src/components/feedback/Toasts';
import { ConfirmHost } from './src/components/sheets/ConfirmHost';
import { AlarmLayer } from './src/components/watch/AlarmLayer';
import { openFlag } from './src/navigation/navigationRef';
import { RootStack } from './src/navigation/RootStack';
import { store, useStoreSelector } from './src/redux/store';
import { startApp } from './src/startApp';
import { ThemeContext, themes } from './src/themes/theme';

function Themed({ children }: PropsWithChildren) {
  const name = useStoreSelector(state => state.preferences.theme);
  return (
    <ThemeContext value={themes[name]}>
      <StatusBar
        barStyle={name === 'dark' ? 'light-content' : 'dark-content'}
      />
      {children}
    </ThemeContext>
  );
}

/** The splash screen covers the wait. */
function AfterStart({ children }: PropsWithChildren) {
  const [state, setState] = useState<'starting' | 'ready' | 'failed'>(
    'starting',
  );
  useEffect(() => {
    if (state === 'starting') {
      startApp().then(
        () => setState('ready'),
        () => setState('failed'),
      );
    }
  }, [state]);

  if (state === 'failed') {
    return <CrashNotice onRetry={() => setState('starting')} />;
  }
  return state === 'ready' && children;
}

interface Props {
  /** The browser demo puts its simulated phone around the screens. */
  frame?: ComponentType<PropsWithChildren>;
}

export default function App({ frame: Frame = Fragment }: Props) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <Provider store={store}>
          <Themed>
            <AlarmLayer onOpen={openFlag}>
              <CrashBoundary>
                <AfterStart>
                  <Frame>
                    <RootStack />
                  </Frame>
                  <ConfirmHost />
                  <Toasts />
                </AfterStart>
              </CrashBoundary>
            </AlarmLayer>
          </Themed>
        </Provider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
