import { NOTE_MAX_LENGTH } from '@guard/core/schemas/fields';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { ChoiceChips } from './Chips';
import { FieldFrame } from './FieldFrame';
import { TextField } from './TextField';

interface Props {
  label: string;
  usual: readonly string[];
  value: string;
  onChange: (reason: string) => void;
  error?: string;
}

/** A reason in one tap, or in one's own words. */
export function ReasonField({ label, usual, value, onChange, error }: Props) {
  const { t } = useTranslation('common');
  const input = useRef<TextInput>(null);
  // On a small phone the error may lie below the fold.
  useEffect(() => {
    if (error) {
      input.current?.focus();
    }
  }, [error]);
  return (
    <FieldFrame label={label}>
      <ChoiceChips
        label={t('usualAnswers')}
        hideLabel
        choices={usual.map(reason => ({ value: reason, label: reason }))}
        value={usual.find(reason => value.startsWith(reason))}
        onChange={onChange}
      />
      <TextField
        ref={input}
        label={label}
        hideLabel
        placeholder={t('ownWords')}
        value={value}
        onChangeText={onChange}
        error={error}
        maxLength={NOTE_MAX_LENGTH}
      />
    </FieldFrame>
  );
}
