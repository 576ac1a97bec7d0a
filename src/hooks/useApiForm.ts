import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type Resolver,
} from 'react-hook-form';
import type { z } from 'zod';
import { translateMessage } from '../i18n/translateMessage';
import { isApiFailure } from '../services/api/ApiError';
import { failureText } from '../services/api/failureText';
import { useAskBeforeLeaving } from './useAskBeforeLeaving';

interface Options<Typed, Parsed, Result> {
  schema: z.ZodType<Parsed, Typed>;
  /** Every field on the screen, and no other: the server's errors are placed by it. */
  defaultValues: NoInfer<DefaultValues<Typed>>;
  save: (values: Parsed) => Promise<Result>;
  onSaved?: (result: Result) => void;
  askBeforeLeaving?: boolean;
}

function translateErrors(errors: object) {
  for (const [key, value] of Object.entries(errors)) {
    if (key === 'message' && typeof value === 'string') {
      Object.assign(errors, { message: translateMessage(value) });
    } else if (key !== 'ref' && value instanceof Object) {
      translateErrors(value);
    }
  }
}

function translatingResolver<Typed extends FieldValues, Parsed>(
  schema: z.ZodType<Parsed, Typed>,
): Resolver<Typed, unknown, Parsed> {
  return async (...args) => {
    const result = await zodResolver(schema)(...args);
    translateErrors(result.errors);
    return result;
  };
}

/**
 * A form checked by a shared schema and saved through the API. A refusal shows
 * under the field that it names, or else in `failure`; what was typed stays.
 */
export function useApiForm<Typed extends FieldValues, Parsed, Result>({
  schema,
  defaultValues,
  save,
  onSaved,
  askBeforeLeaving = true,
}: Options<Typed, Parsed, Result>) {
  const form = useForm<Typed, unknown, Parsed>({
    resolver: translatingResolver(schema),
    defaultValues,
  });
  const { isDirty, isSubmitting } = form.formState;
  const [failure, setFailure] = useState<string>();
  const isSending = useRef(false);
  const justSaved = useRef(false);

  useAskBeforeLeaving(askBeforeLeaving && isDirty, () => justSaved.current);
  useEffect(() => {
    justSaved.current &&= !isDirty;
  }, [isDirty]);

  function showRefusal(error: unknown) {
    const field = isApiFailure(error) ? error.field?.split('.')[0] : undefined;
    const message = failureText(error);
    if (field && field in defaultValues) {
      form.setError(field as Path<Typed>, { message }, { shouldFocus: true });
    } else {
      setFailure(message);
    }
  }

  const validateAndSave = form.handleSubmit(values =>
    save(values).then(result => {
      justSaved.current = true;
      form.reset(form.getValues());
      onSaved?.(result);
    }, showRefusal),
  );

  async function submit() {
    // The Enter key gets past a busy button.
    if (isSending.current) {
      return;
    }
    isSending.current = true;
    setFailure(undefined);
    await validateAndSave().finally(() => (isSending.current = false));
  }

  return { ...form, submit, saving: isSubmitting, failure };
}
