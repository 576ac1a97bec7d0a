import type { Theme as NavigationTheme } from '@react-navigation/native';
import type { Theme } from './theme';
import { fonts } from './typography';

const face = (fontFamily: string) =>
  ({ fontFamily, fontWeight: 'normal' }) as const;

export const toNavigationTheme = ({
  name,
  colors,
}: Theme): NavigationTheme => ({
  dark: name === 'dark',
  colors: {
    primary: colors.good.text,
    background: colors.ground,
    card: colors.tabBar,
    text: colors.text,
    border: colors.line,
    notification: colors.bad.fill,
  },
  fonts: {
    regular: face(fonts.regular),
    medium: face(fonts.medium),
    bold: face(fonts.bold),
    heavy: face(fonts.bold),
  },
});
