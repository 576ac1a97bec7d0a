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
import { isApiFailure, isOutcomeUnknown } from '../services/api/ApiError';
import { failureText } from '../services/api/failureText';
import { editedFields } from './editedFields';
import { useAskBeforeLeaving } from './useAskBeforeLeaving';
import type { Asked, Question } from './useQuestion';

interface Options<Typed, Parsed, Result> {
  schema: z.ZodType<Parsed, Typed>;
  /** Every field on the screen, and no other: the server's errors are placed by it. */
  defaultValues: NoInfer<DefaultValues<Typed>>;
  /** What to ask before saving, if anything. Outside a `FormDialog`, show `asked` in an `AskedDialog`. */
  question?: (
    values: Parsed,
    edited: Partial<Parsed>,
  ) => Question | undefined | Promise<Question | undefined>;
  /** An edit sends `edited` alone, so that a colleague's change to the rest stands. */
  save: (values: Parsed, edited: Partial<Parsed>) => Promise<Result>;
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
  question,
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
  const [asked, setAsked] = useState<Asked | null>(null);
  /** They may have been saved, so putting one back as it was is an edit too. */
  const unanswered = useRef<string[]>([]);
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

  const ask = (asking: Question) =>
    new Promise<boolean>(answer =>
      setAsked({ question: asking, answer }),
    ).finally(() => setAsked(null));

  const validateAndSave = form.handleSubmit(async values => {
    const cleaned = values as FieldValues;
    const opened = form.formState.defaultValues ?? {};
    const names = editedFields(schema, {
      opened,
      typed: form.getValues(),
      cleaned,
    }).concat(unanswered.current);
    const edited = Object.fromEntries(
      Object.entries(cleaned).filter(([name]) => names.includes(name)),
    ) as Partial<Parsed>;

    let result: Result;
    try {
      const asking = await question?.(values, edited);
      if (asking && !(await ask(asking))) {
        return;
      }
      result = await save(values, edited);
    } catch (error) {
      if (isOutcomeUnknown(error)) {
        unanswered.current = names;
      }
      showRefusal(error);
      return;
    }
    unanswered.current = [];
    justSaved.current = true;
    form.reset(form.getValues());
    onSaved?.(result);
  });

  async function submit() {
    // The Enter key gets past a busy button.
    if (isSending.current) {
      return;
    }
    isSending.current = true;
    setFailure(undefined);
    await validateAndSave().finally(() => (isSending.current = false));
  }

  return { ...form, submit, saving: isSubmitting, failure, asked };
}
