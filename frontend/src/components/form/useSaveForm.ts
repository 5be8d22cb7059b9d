import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';

import { announceMessage } from '@/components/ui';
import { useAdapters } from '@/device';

import { describeIssue } from './formSchemas';
import { getErrorMessage, type ErrorMessages } from './saveErrors';

interface SaveFormOptions<Input extends FieldValues, Output, ErrorCode extends string, Value> {
  schema: z.ZodType<Output, Input>;
  defaultValues: NoInfer<DefaultValues<Input>>;
  save: (
    values: Output,
  ) => Promise<{ ok: true; value?: Value } | { ok: false; errorCode: ErrorCode }>;
  errorMessages: NoInfer<ErrorMessages<ErrorCode>>;
  onSaved: (value: Value, values: Output) => void;
  /** Runs after validation. Resolving to false cancels the save. */
  confirmSave?: (values: Output) => Promise<boolean>;
  /** For a form that stays open: it returns to `defaultValues` after each save. */
  isRepeatable?: boolean;
}

/** What `FormSheet`, `FormPage` and `SubmitButton` need of a form. */
export interface FormSubmission {
  submit: () => void;
  isDirty: boolean;
  isSubmitting: boolean;
  /** Whether a field is invalid after an attempt to save. */
  hasFieldErrors: boolean;
  /** Why the last save failed, unless that is shown beside a field. */
  saveError: string | undefined;
  hasSaved: () => boolean;
}

/** False from the tap on Save, when the lab state starts to include the form's own input. */
export function isFormEditing(form: FormSubmission): boolean {
  return !form.isSubmitting && !form.hasSaved();
}

/** A form that validates, saves once however often Save is tapped, and keeps its input on failure. */
export function useSaveForm<
  Input extends FieldValues,
  Output extends FieldValues,
  ErrorCode extends string,
  Value = undefined,
>(
  options: SaveFormOptions<Input, Output, ErrorCode, Value>,
): UseFormReturn<Input, unknown, Output> & FormSubmission {
  const { haptics } = useAdapters();
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(options.schema, { error: describeIssue }),
    defaultValues: options.defaultValues,
  });
  const [saveError, setSaveError] = useState<string>();
  const phaseRef = useRef<'editing' | 'saving' | 'saved'>('editing');

  const { subscribe } = form;
  useEffect(
    () => subscribe({ formState: { values: true }, callback: () => setSaveError(undefined) }),
    [subscribe],
  );

  /** A repeated failure changes nothing on the screen, so each one is also felt and heard. */
  function signalFailure() {
    haptics.playFeedback('warning');
    announceMessage('Check the form');
  }

  function showError(errorCode: ErrorCode) {
    const { field, message } = getErrorMessage(errorCode, options.errorMessages);
    if (field !== undefined && field in form.getValues()) {
      form.setError(field as Path<Input>, { type: errorCode, message }, { shouldFocus: true });
    } else {
      setSaveError(message);
    }
  }

  async function saveValues(values: Output) {
    if (options.confirmSave && !(await options.confirmSave(values))) return;
    const result = await options.save(values);
    if (!result.ok) {
      signalFailure();
      showError(result.errorCode);
      return;
    }
    haptics.playFeedback('success');
    phaseRef.current = 'saved';
    options.onSaved(result.value as Value, values);
  }

  function hasSaved() {
    return phaseRef.current === 'saved';
  }

  async function submit() {
    if (phaseRef.current !== 'editing') return;
    phaseRef.current = 'saving';
    setSaveError(undefined);
    try {
      await form.handleSubmit(saveValues, signalFailure)();
    } finally {
      if (hasSaved() && options.isRepeatable) form.reset();
      if (!hasSaved() || options.isRepeatable) phaseRef.current = 'editing';
    }
  }

  const { isDirty, isSubmitting, errors } = form.formState;
  return {
    ...form,
    submit: () => void submit(),
    isDirty,
    isSubmitting,
    hasFieldErrors: Object.keys(errors).length > 0,
    saveError,
    hasSaved,
  };
}
