import Bell from 'lucide-react-native/icons/bell';
import Camera from 'lucide-react-native/icons/camera';
import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import MapPin from 'lucide-react-native/icons/map-pin';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { iconSize } from '../../themes/metrics';
import { useTheme } from '../../themes/theme';
import { Row, Stack } from '../layout/Stack';
import { Txt } from '../text/Txt';

const ICONS = {
  location: MapPin,
  backgroundLocation: Route,
  camera: Camera,
  notifications: Bell,
  biometric: Fingerprint,
};

interface Props {
  name: keyof typeof ICONS;
  /** Beside the title. */
  badge?: ReactNode;
  /** Under the reason. */
  children?: ReactNode;
}

export function PermissionRow({ name, badge, children }: Props) {
  const { t } = useTranslation('permissions');
  const { colors } = useTheme();
  const Icon = ICONS[name];
  return (
    <Row gap="lg" style={styles.top}>
      <Icon size={iconSize.large} color={colors.good.text} aria-hidden />
      <Stack gap="xs" grow>
        <Row wrap style={styles.apart}>
          <Txt variant="heading">{t(`rows.${name}.title`)}</Txt>
          {badge}
        </Row>
        <Txt tone="muted">{t(`rows.${name}.reason`)}</Txt>
        {children}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  top: { alignItems: 'flex-start' },
  apart: { justifyContent: 'space-between' },
});
