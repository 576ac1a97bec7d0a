import { Text, type TextProps } from 'react-native';
import type { Tone } from '../../themes/colors';
import { themedStyles } from '../../themes/theme';
import { textVariants, type TextVariant } from '../../themes/typography';

export interface TxtProps extends TextProps {
  variant?: TextVariant;
  tone?: Tone | 'plain' | 'muted';
  align?: 'left' | 'center' | 'right';
}

export function Txt({
  variant = 'body',
  tone = 'plain',
  align,
  style,
  ...text
}: TxtProps) {
  const styles = useStyles();
  return (
    <Text
      {...text}
      style={[styles[variant], styles[tone], align && styles[align], style]}
    />
  );
}

const useStyles = themedStyles(colors => ({
  ...textVariants,
  plain: { color: colors.text },
  muted: { color: colors.muted },
  good: { color: colors.good.text },
  bad: { color: colors.bad.text },
  warn: { color: colors.warn.text },
  neutral: { color: colors.neutral.text },
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
}));
