import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';

interface Props<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
  Parsed,
> {
  control: Control<Values, unknown, Parsed>;
  name: Name;
  render: (field: {
    value: FieldPathValue<Values, Name>;
    onChange: (value: FieldPathValue<Values, Name>) => void;
    error: string | undefined;
  }) => ReactElement;
}

/** Binds chips, a picker, a date or a time to a form. */
export function FormField<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
  Parsed,
>({ control, name, render }: Props<Values, Name, Parsed>) {
  const { field, fieldState } = useController({ control, name });
  return render({
    value: field.value,
    onChange: field.onChange,
    error: fieldState.error?.message,
  });
}
