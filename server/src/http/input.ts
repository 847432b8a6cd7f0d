import type { Request } from 'express';
import type { z } from 'zod';

import {
  collectFieldErrors,
  createValidationError,
  idSchema,
  RequestError,
} from '@kulis/domain';

/** Parses a request body or query. An absent body counts as an empty object. */
export function parseInput<Output>(
  schema: z.ZodType<Output>,
  input: unknown = {},
): Output {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw createValidationError(collectFieldErrors(result.error));
  }
  return result.data;
}

export function getIdParameter(request: Request, name: string): string {
  const result = idSchema.safeParse(request.params[name]);
  if (!result.success) {
    throw new RequestError('not_found', `Path parameter ${name} is not a UUID`);
  }
  return result.data;
}
