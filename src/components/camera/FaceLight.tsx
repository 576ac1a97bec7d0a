import { useEffect, type PropsWithChildren } from 'react';
import { StatusBar } from 'react-native';
import { useObservable } from '../../hooks/useObservable';
import { inForeground } from '../../services/device/appState';
import { brightenScreen } from '../../services/device/screenLight';
import { ThemeContext, themes, useTheme } from '../../themes/theme';

/** At night the screen is the only lamp, so while `on` it is white and at full brightness. */
export function FaceLight({
  on,
  children,
}: PropsWithChildren<{ on: boolean }>) {
  const theme = useTheme();
  // An iPhone would stay bright in the next app.
  const isLit = useObservable(inForeground) && on;
  useEffect(() => (isLit ? brightenScreen() : undefined), [isLit]);
  return (
    <ThemeContext value={on ? themes.light : theme}>
      {on && <StatusBar barStyle="dark-content" />}
      {children}
    </ThemeContext>
  );
}
