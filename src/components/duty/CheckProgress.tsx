import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radius, space } from '../../themes/metrics';
import { themedStyles } from '../../themes/theme';
import { Row, Stack } from '../layout/Stack';
import { Txt } from '../text/Txt';
import type { CheckStep } from './useBiometricCheck';

const STEPS: CheckStep[] = ['biometric', 'selfie', 'confirm'];

export function CheckProgress({ step }: { step: CheckStep }) {
  const { t } = useTranslation('duty');
  const styles = useStyles();
  const reached = STEPS.indexOf(step);
  return (
    <Row
      accessible
      role="progressbar"
      aria-label={t('check.progress', { number: reached + 1 })}
      style={styles.row}
    >
      {STEPS.map((each, index) => (
        <Stack key={each} gap="xs" grow>
          <View style={[styles.bar, index <= reached && styles.reached]} />
          <Txt variant="caption" tone={each === step ? 'plain' : 'muted'}>
            {`${index + 1}  ${t(`check.steps.${each}`)}`}
          </Txt>
        </Stack>
      ))}
    </Row>
  );
}

const useStyles = themedStyles(colors => ({
  row: {
    alignItems: 'flex-start',
    paddingHorizontal: space.lg,
    paddingBottom: space.md,
  },
  bar: { height: 4, borderRadius: radius.pill, backgroundColor: colors.line },
  reached: { backgroundColor: colors.good.fill },
}));
