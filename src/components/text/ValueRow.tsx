import { StyleSheet, View } from 'react-native';
import { space } from '../../themes/metrics';
import { Txt, type TxtProps } from './Txt';

interface Props {
  label: string;
  value: string;
  tone?: TxtProps['tone'];
  /** For a total. */
  strong?: boolean;
}

export function ValueRow({ label, value, tone, strong }: Props) {
  const variant = strong ? 'heading' : 'body';
  return (
    <View accessible style={styles.row}>
      <Txt
        variant={variant}
        tone={strong ? 'plain' : 'muted'}
        style={styles.label}
      >
        {label}
      </Txt>
      <Txt variant={variant} tone={tone} align="right" style={styles.value}>
        {value}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  label: { flex: 1 },
  value: { maxWidth: '62%', fontVariant: ['tabular-nums'] },
});
