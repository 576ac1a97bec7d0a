import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../themes/metrics';
import { Logo } from '../layout/Logo';
import { ScreenFrame } from '../layout/ScreenFrame';
import { Stack } from '../layout/Stack';
import { Txt } from '../text/Txt';
import { LanguageSwitch } from './LanguageSwitch';

interface Props {
  title: string;
  subtitle: string;
  children: ReactNode;
}

/** The logo and a welcome above a form, for the screens before the tabs. */
export function WelcomeFrame({ title, subtitle, children }: Props) {
  return (
    <ScreenFrame>
      <Stack gap="lg" style={styles.column}>
        <Stack gap="xs" style={styles.welcome}>
          <Logo size={80} />
          <Txt variant="display" align="center" role="heading" aria-level={1}>
            {title}
          </Txt>
          <Txt tone="muted" align="center">
            {subtitle}
          </Txt>
        </Stack>
        {children}
        <LanguageSwitch />
      </Stack>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: 400,
    alignSelf: 'center',
    marginVertical: 'auto',
  },
  welcome: { alignItems: 'center', paddingVertical: space.sm },
});
