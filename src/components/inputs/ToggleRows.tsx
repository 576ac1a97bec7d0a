import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { iconSize, radius, space } from '../../themes/metrics';
import { themedStyles, useTheme } from '../../themes/theme';
import { Tappable } from '../buttons/Tappable';
import { Txt } from '../text/Txt';

interface Props {
  label: string;
  /** Leaves only the box, as in a table. Screen readers still hear the label. */
  hideLabel?: boolean;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function CheckboxRow(props: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <ToggleRow {...props} role="checkbox">
      <View style={[styles.box, props.value && styles.on]}>
        {props.value && (
          <Check
            size={iconSize.small}
            strokeWidth={3}
            color={colors.good.onFill}
            aria-hidden
          />
        )}
      </View>
    </ToggleRow>
  );
}

export function SwitchRow(props: Props) {
  const styles = useStyles();
  return (
    <ToggleRow {...props} role="switch">
      <View style={[styles.track, props.value && styles.on]}>
        <View style={[styles.thumb, props.value && styles.thumbOn]} />
      </View>
    </ToggleRow>
  );
}

function ToggleRow({
  role,
  label,
  hideLabel,
  detail,
  value,
  onChange,
  disabled,
  children,
}: Props & { role: 'checkbox' | 'switch'; children: ReactNode }) {
  const styles = useStyles();
  return (
    <Tappable
      role={role}
      aria-label={hideLabel ? label : undefined}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.row, role === 'switch' && styles.markLast]}
    >
      {children}
      {!hideLabel && (
        <View style={styles.words}>
          <Txt>{label}</Txt>
          {!!detail && (
            <Txt variant="caption" tone="muted">
              {detail}
            </Txt>
          )}
        </View>
      )}
    </Tappable>
  );
}

const useStyles = themedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.small,
  },
  markLast: { flexDirection: 'row-reverse' },
  words: { flexGrow: 1, flexShrink: 1 },
  box: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.small,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  track: {
    width: 48,
    padding: 3,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  on: { backgroundColor: colors.good.fill, borderColor: colors.good.fill },
  thumb: {
    width: 18,
    height: 18,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
  thumbOn: { alignSelf: 'flex-end', backgroundColor: colors.good.onFill },
}));
