import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { space } from '../../themes/metrics';
import { useTheme } from '../../themes/theme';
import { FailureNotice } from './FailureNotice';

interface Props {
  error?: unknown;
  onRetry?: () => void;
}

/** Stands in for data that has not come: a spinner, or why it failed. */
export function Pending({ error, onRetry }: Props) {
  const { t } = useTranslation('common');
  const { colors } = useTheme();
  return error ? (
    <FailureNotice error={error} onRetry={onRetry} />
  ) : (
    <ActivityIndicator
      size="large"
      color={colors.good.text}
      aria-label={t('loading')}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({ spinner: { padding: space.xxl } });
