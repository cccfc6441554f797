import { useRef, useState } from 'react';
import type {
  FieldValues,
  SubmitErrorHandler,
  UseFormReturn,
} from 'react-hook-form';

import { applyFieldErrors } from '../utils/errors';

export type FormSubmission = ReturnType<typeof useFormSubmission>;

/**
 * Validates `form` and calls `sendValues`, one call at a time. A refusal that concerns a field is
 * set on that field; any other is returned as `error`.
 */
export function useFormSubmission<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  sendValues: (values: Values) => Promise<unknown>,
  onInvalid?: SubmitErrorHandler<Values>,
) {
  const [error, setError] = useState<unknown>();
  // A ref, because SMS autofill can report the same code twice before the next render.
  const isPending = useRef(false);

  async function submitForm() {
    if (isPending.current) {
      return;
    }
    isPending.current = true;
    setError(undefined);
    try {
      await form.handleSubmit(values => sendValues(values), onInvalid)();
    } catch (caughtError) {
      if (!applyFieldErrors(caughtError, form)) {
        setError(caughtError);
      }
    }
    isPending.current = false;
  }

  return {
    error,
    isSubmitting: form.formState.isSubmitting,
    setError,
    submitForm,
  };
}
