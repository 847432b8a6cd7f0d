import { useState } from 'react';
import { zodResolver } from '@hookform/resolvers/zod';
import {
  type DefaultValues,
  type FieldValues,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';

import { ApiError } from '../api/errors';
import { useDevice } from '../services/contexts';
import { showFieldErrors } from './showFieldErrors';

interface RequestFormOptions<Values extends FieldValues, Output> {
  schema: z.ZodType<Output, Values>;
  initialValues: DefaultValues<Values>;
  sendRequest(output: Output): Promise<void>;
}

interface RequestForm<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  requestError: unknown;
  submitForm(): void;
}

/** A form for passwords: it calls the server directly and persists no draft. */
export function useRequestForm<Values extends FieldValues, Output>({
  schema,
  initialValues,
  sendRequest,
}: RequestFormOptions<Values, Output>): RequestForm<Values, Output> {
  const form = useForm<Values, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: initialValues,
  });
  const { logger } = useDevice();
  const [requestError, setRequestError] = useState<unknown>(null);

  async function submitOutput(output: Output): Promise<void> {
    setRequestError(null);
    try {
      await sendRequest(output);
    } catch (error) {
      logger.error('Submitting a form failed', error);
      if (error instanceof ApiError && error.body.fieldErrors) {
        showFieldErrors(form, error.body.fieldErrors);
      } else {
        setRequestError(error);
      }
    }
  }

  return {
    form,
    requestError,
    submitForm: () => form.handleSubmit(submitOutput)(),
  };
}
