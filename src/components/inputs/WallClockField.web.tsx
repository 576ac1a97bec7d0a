import { parseTimeOfDay } from '@guard/core/time/parseTimeOfDay';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type CSSProperties } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TOUCH_TARGET } from '../../themes/metrics';
import { useTheme } from '../../themes/theme';
import { textVariants } from '../../themes/typography';
import { FieldFrame, useFieldStyles } from './FieldFrame';
import { TextField } from './TextField';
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

type Props = Omit<WallClockProps, 'mode'>;

export function WallClockField({ mode, ...props }: WallClockProps) {
  return mode === 'date' ? <DateInput {...props} /> : <TimeInput {...props} />;
}

/** Typed, because a browser's own time field shows AM and PM by its locale. */
function TimeInput({ value, onChange, disabled, error, ...frame }: Props) {
  const { t } = useTranslation('common');
  const [typed, setTyped] = useState('');
  const [isFocused, setFocused] = useState(false);
  const isUnread = !isFocused && !value && typed.trim() !== '';
  const showsTyped =
    (parseTimeOfDay(typed) ?? '') === value && (isFocused || !value);
  return (
    <TextField
      {...frame}
      icon={Clock}
      placeholder="18:00"
      maxLength={12}
      readOnly={disabled}
      selectTextOnFocus
      error={isUnread ? t('notATime') : error}
      value={showsTyped ? typed : value}
      onChangeText={text => {
        setTyped(text);
        onChange(parseTimeOfDay(text) ?? '');
      }}
      onFocus={() => {
        setTyped(value || typed);
        setFocused(true);
      }}
      onBlur={() => setFocused(false)}
    />
  );
}

function DateInput({ value, onChange, disabled, ...frame }: Props) {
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
          type="date"
          aria-label={frame.label}
          aria-invalid={!!frame.error}
          // Without a limit, browsers take years of six digits.
          max="2099-12-31"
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
