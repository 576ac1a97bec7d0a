import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../../themes/metrics';

interface Props extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

/** Children one under another. */
export function Stack({ gap = 'md', grow, style, ...view }: Props) {
  return (
    <View {...view} style={[{ gap: space[gap] }, grow && styles.grow, style]} />
  );
}

/** Children side by side. */
export function Row({
  gap = 'sm',
  wrap,
  style,
  ...stack
}: Props & { wrap?: boolean }) {
  return (
    <Stack
      {...stack}
      gap={gap}
      style={[styles.row, wrap && styles.wrap, style]}
    />
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
