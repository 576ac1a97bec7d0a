import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { iconSize, radius, space } from '../../themes/metrics';
import { themedStyles, useTheme } from '../../themes/theme';
import { Tappable } from '../buttons/Tappable';
import { Txt } from '../text/Txt';
import { PickerSheet, type PickerChoices } from './PickerSheet';

interface Props<Value> extends PickerChoices<Value> {
  name: string;
  /** What choosing nothing is called. */
  all: string;
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

export function FilterChip<Value>({
  name,
  all,
  choices,
  value,
  onChange,
  ...loading
}: Props<Value>) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isOpen, setOpen] = useState(false);
  const chosen = choices?.find(choice => choice.value === value)?.label;
  return (
    <>
      <Tappable
        aria-label={`${name}: ${chosen ?? all}`}
        onPress={() => setOpen(true)}
        style={[styles.chip, !!chosen && styles.narrowing]}
      >
        <Txt
          variant="label"
          tone={chosen ? 'good' : 'plain'}
          numberOfLines={1}
          style={styles.name}
        >
          {chosen ?? name}
        </Txt>
        <ChevronDown
          size={iconSize.small}
          color={chosen ? colors.good.text : colors.muted}
          aria-hidden
        />
      </Tappable>
      {isOpen && (
        <PickerSheet<Value | undefined>
          {...loading}
          title={name}
          choices={choices && [{ value: undefined, label: all }, ...choices]}
          isChosen={each => each === value}
          onPick={picked => {
            setOpen(false);
            onChange(picked);
          }}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = themedStyles(colors => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingLeft: space.lg,
    paddingRight: space.md,
    borderRadius: radius.pill,
    backgroundColor: colors.field,
  },
  narrowing: { backgroundColor: colors.good.tint },
  name: { flexShrink: 1 },
}));
