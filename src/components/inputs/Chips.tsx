import Check from 'lucide-react-native/icons/check';
import { iconSize, radius, space } from '../../themes/metrics';
import { themedStyles, useTheme } from '../../themes/theme';
import { Tappable } from '../buttons/Tappable';
import { Row } from '../layout/Stack';
import { Txt } from '../text/Txt';
import { FieldFrame, type FieldProps } from './FieldFrame';

export interface Choice<Value> {
  value: Value;
  label: string;
}

interface Props<Value, Held> extends FieldProps {
  choices: readonly Choice<Value>[];
  value: Held;
}

export function ChoiceChips<const Value>({
  choices,
  value,
  onChange,
  ...field
}: Props<Value, NoInfer<Value> | null | undefined> & {
  onChange: (value: NoInfer<Value>) => void;
}) {
  return (
    <FieldFrame {...field}>
      <Row wrap role="radiogroup" aria-label={field.label}>
        {choices.map(choice => (
          <Chip
            key={String(choice.value)}
            role="radio"
            label={choice.label}
            checked={choice.value === value}
            onPress={() => onChange(choice.value)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}

export function MultiChoiceChips<Value>({
  choices,
  value: chosen,
  onChange,
  ...field
}: Props<Value, readonly Value[]> & { onChange: (values: Value[]) => void }) {
  const toggle = (toggled: Value) =>
    onChange(
      choices
        .map(choice => choice.value)
        .filter(value => chosen.includes(value) !== (value === toggled)),
    );
  return (
    <FieldFrame {...field}>
      <Row wrap role="group" aria-label={field.label}>
        {choices.map(choice => (
          <Chip
            key={String(choice.value)}
            role="checkbox"
            label={choice.label}
            checked={chosen.includes(choice.value)}
            onPress={() => toggle(choice.value)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}

interface ChipProps {
  role: 'radio' | 'checkbox';
  label: string;
  checked: boolean;
  onPress: () => void;
}

function Chip({ label, checked, ...press }: ChipProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Tappable
      {...press}
      aria-label={label}
      aria-checked={checked}
      style={[styles.chip, checked && styles.checked]}
    >
      {checked && (
        <Check size={iconSize.small} color={colors.good.text} aria-hidden />
      )}
      <Txt
        variant="label"
        tone={checked ? 'good' : 'plain'}
        style={styles.label}
      >
        {label}
      </Txt>
    </Tappable>
  );
}

const useStyles = themedStyles(colors => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    gap: space.xs,
    paddingHorizontal: space.lg,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.field,
    backgroundColor: colors.field,
  },
  checked: { borderColor: colors.good.text, backgroundColor: colors.good.tint },
  label: { flexShrink: 1 },
}));
