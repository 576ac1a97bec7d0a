import { useState, type CSSProperties } from 'react';
import { View } from 'react-native';
import { TOUCH_TARGET } from '../../themes/metrics';
import { useTheme } from '../../themes/theme';
import { textVariants } from '../../themes/typography';
import { FieldFrame, useFieldStyles } from './FieldFrame';
import type { WallClockProps } from './wallClock';

const bare: CSSProperties = {
  flex: 1,
  minWidth: 0,
  height: TOUCH_TARGET,
  padding: 0,
  border: 0,
  outline: 0,
  background: 'none',
  fontFamily: textVariants.body.fontFamily,
  fontSize: textVariants.body.fontSize,
};

export function WallClockField({
  mode,
  value,
  onChange,
  disabled,
  ...frame
}: WallClockProps) {
  const field = useFieldStyles();
  const { name, colors } = useTheme();
  const [isFocused, setFocused] = useState(false);
  const color = disabled ? colors.muted : colors.text;
  return (
    <FieldFrame {...frame}>
      <View
        style={[
          field.box,
          isFocused && field.focused,
          !!frame.error && field.invalid,
        ]}
      >
        <input
          type={mode}
          aria-label={frame.label}
          aria-invalid={!!frame.error}
          // Without a limit, browsers take years of six digits.
          max={mode === 'date' ? '2099-12-31' : undefined}
          value={value}
          disabled={disabled}
          onChange={event => onChange(event.target.value)}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={{ ...bare, color, colorScheme: name }}
        />
      </View>
    </FieldFrame>
  );
}
