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

const FACE_OVAL = 'M150 45a115 155 0 1 0 0 310a115 155 0 1 0 0-310Z';
/** Reaches far past the view box, so that it fills a frame of any shape. */
const SURROUND = `M-900-900H1200V1300H-900Z${FACE_OVAL}`;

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
            d={FACE_OVAL}
            fill="none"
            stroke={lightColors.good.fill}
            strokeWidth={4}
          />
        </Svg>
      </View>
      <Txt variant="heading" align="center">
        {t('camera.hint')}
      </Txt>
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
