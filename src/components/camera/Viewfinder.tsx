import Camera from 'lucide-react-native/icons/camera';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { lightColors } from '../../themes/colors';
import { radius } from '../../themes/metrics';
import { PillButton } from '../buttons/PillButton';
import { Stack } from '../layout/Stack';
import { Txt } from '../text/Txt';
import type { SelfieCameraProps } from './selfie';

interface Props extends SelfieCameraProps {
  ready: boolean;
  /** Gives the JPEG in base64. */
  capture: () => Promise<string>;
  /** The live picture, filling its parent. */
  children: ReactNode;
}

const FACE_OUTLINE =
  'M150 45C80 45 38 98 38 178C38 272 92 355 150 355S262 272 262 178C262 98 220 45 150 45Z';
/** Reaches far past the view box, so that it fills a frame of any shape. */
const SURROUND = `M-900-900H1200V1300H-900Z${FACE_OUTLINE}`;

/** The picture and its shutter. The white surround lights a face at night. */
export function Viewfinder({
  ready,
  capture,
  onCaptured,
  onError,
  children,
}: Props) {
  const { t } = useTranslation('duty');
  const [busy, setBusy] = useState(false);
  // State would be too late for a second tap in the same frame.
  const shooting = useRef(false);

  async function shoot() {
    if (shooting.current) {
      return;
    }
    shooting.current = true;
    setBusy(true);
    await capture().then(onCaptured, () => onError('unavailable'));
    shooting.current = false;
    setBusy(false);
  }

  return (
    <Stack gap="lg" grow>
      <View style={styles.frame}>
        {children}
        <Svg
          viewBox="0 0 300 400"
          width="100%"
          height="100%"
          style={StyleSheet.absoluteFill}
          aria-hidden
        >
          <Path d={SURROUND} fillRule="evenodd" fill={lightColors.ground} />
          <Path
            d={FACE_OUTLINE}
            fill="none"
            stroke={lightColors.good.fill}
            strokeWidth={4}
          />
        </Svg>
      </View>
      <Stack gap="xs">
        <Txt variant="title" align="center">
          {t('camera.hint')}
        </Txt>
        <Txt tone="muted" align="center">
          {t('camera.light')}
        </Txt>
      </Stack>
      <PillButton
        icon={Camera}
        label={t('camera.shutter')}
        disabled={!ready}
        busy={busy}
        onPress={shoot}
        style={styles.shutter}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    minHeight: 220,
    overflow: 'hidden',
    borderRadius: radius.sheet,
    backgroundColor: lightColors.field,
  },
  shutter: { minHeight: 56 },
});
