import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { iconSize } from '../../themes/metrics';
import { useTheme } from '../../themes/theme';
import { Tappable } from '../buttons/Tappable';
import { Txt } from '../text/Txt';
import { FieldFrame, useFieldStyles, type FieldProps } from './FieldFrame';

interface Props extends FieldProps {
  icon?: LucideIcon;
  shown: string | undefined;
  placeholder: string;
  disabled?: boolean;
  onPress: () => void;
}

/** Looks like a field, and opens a picker. */
export function FieldButton({
  icon: Icon,
  shown,
  placeholder,
  disabled,
  onPress,
  ...frame
}: Props) {
  const field = useFieldStyles();
  const { muted } = useTheme().colors;
  return (
    <FieldFrame {...frame}>
      <Tappable
        aria-label={`${frame.label}: ${shown ?? placeholder}`}
        disabled={disabled}
        onPress={onPress}
        style={[field.box, field.button, !!frame.error && field.invalid]}
      >
        {Icon && <Icon size={iconSize.medium} color={muted} aria-hidden />}
        <Txt style={[field.text, !shown && { color: muted }]}>
          {shown ?? placeholder}
        </Txt>
        <ChevronDown size={iconSize.medium} color={muted} aria-hidden />
      </Tappable>
    </FieldFrame>
  );
}
