import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

interface Props<Values extends FieldValues, Parsed> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'error' | 'ref'
> {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
}

export function FormTextField<Values extends FieldValues, Parsed>({
  control,
  name,
  ...text
}: Props<Values, Parsed>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      {...text}
      ref={field.ref}
      value={String(field.value ?? '')}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
    />
  );
}
