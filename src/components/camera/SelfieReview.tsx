import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { jpegUri } from '../../redux/endpoints/photos';
import { radius } from '../../themes/metrics';
import { PillButton } from '../buttons/PillButton';
import { Row, Stack } from '../layout/Stack';
import { Txt } from '../text/Txt';

interface Props {
  selfieBase64: string;
  onRetake: () => void;
  /** Fills its parent, where no map shares the screen. */
  large?: boolean;
}

/** The picture as it will be sent, with the chance to take another. */
export function SelfieReview({ selfieBase64, onRetake, large }: Props) {
  const { t } = useTranslation('duty', { keyPrefix: 'camera' });
  const [Frame, Caption] = large ? [Stack, Row] : [Row, Stack];
  return (
    <Frame gap="lg" grow={large}>
      <Image
        source={{ uri: jpegUri(selfieBase64) }}
        alt={t('picture')}
        aria-label={t('picture')}
        style={large ? styles.large : styles.small}
      />
      <Caption gap="sm" grow={!large} style={!large && styles.beside}>
        <Txt variant="label" style={large && styles.question}>
          {t('isClear')}
        </Txt>
        <PillButton
          variant="secondary"
          icon={RotateCcw}
          label={t('retake')}
          onPress={onRetake}
        />
      </Caption>
    </Frame>
  );
}

const styles = StyleSheet.create({
  large: { flex: 1, width: '100%', borderRadius: radius.sheet },
  small: { width: 102, height: 136, borderRadius: radius.card },
  beside: { alignItems: 'flex-start' },
  question: { flex: 1 },
});
