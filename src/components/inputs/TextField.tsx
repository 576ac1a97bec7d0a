import type { LucideIcon } from 'lucide-react-native';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { iconSize, space, TOUCH_TARGET } from '../../themes/metrics';
import { useTheme } from '../../themes/theme';
import { IconButton } from '../buttons/IconButton';
import { FieldFrame, useFieldStyles, type FieldProps } from './FieldFrame';

export interface TextFieldProps
  extends FieldProps, Omit<TextInputProps, 'style' | 'secureTextEntry'> {
  icon?: LucideIcon;
  password?: boolean;
  /** A button at the far end. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  icon: Icon,
  password,
  trailing,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps) {
  const { t } = useTranslation('common');
  const field = useFieldStyles();
  const { name: themeName, colors } = useTheme();
  const [isFocused, setFocused] = useState(false);
  const [isRevealed, setRevealed] = useState(false);
  const button = password ? (
    <IconButton
      icon={isRevealed ? EyeOff : Eye}
      label={t(isRevealed ? 'hidePassword' : 'showPassword')}
      onPress={() => setRevealed(!isRevealed)}
    />
  ) : (
    trailing
  );

  return (
    <FieldFrame {...{ label, hideLabel, hint, error }}>
      <View
        style={[
          field.box,
          isFocused && field.focused,
          !!error && field.invalid,
          !!button && styles.withButton,
        ]}
      >
        {Icon && (
          <Icon size={iconSize.medium} color={colors.muted} aria-hidden />
        )}
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          placeholderTextColor={colors.muted}
          keyboardAppearance={themeName}
          {...(password && { autoCapitalize: 'none', autoCorrect: false })}
          {...input}
          secureTextEntry={password && !isRevealed}
          onFocus={event => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[field.text, styles.input, input.multiline && styles.lines]}
        />
        {button}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  withButton: { paddingRight: 0 },
  input: {
    minHeight: TOUCH_TARGET,
    padding: 0,
    // The box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  lines: { minHeight: 96, paddingVertical: space.md, textAlignVertical: 'top' },
});
