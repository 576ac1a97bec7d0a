import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { darkColors, lightColors, type Colors } from './colors';

export type ThemeName = 'dark' | 'light';

export interface Theme {
  name: ThemeName;
  colors: Colors;
}

export const themes: Record<ThemeName, Theme> = {
  dark: { name: 'dark', colors: darkColors },
  light: { name: 'light', colors: lightColors },
};

export const ThemeContext = createContext(themes.dark);

export const useTheme = () => useContext(ThemeContext);

/** A hook that gives the styles for the current theme. Each set is built once. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
) {
  const built: Partial<Record<ThemeName, Styles>> = {};
  return function useStyles(): Styles {
    const { name, colors } = useTheme();
    return (built[name] ??= StyleSheet.create(build(colors)));
  };
}
