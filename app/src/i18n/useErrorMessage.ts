import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { RequestError } from '@kulis/domain';

import { ApiError, NetworkError } from '../api/errors';
import { type ErrorStringKey, errorStrings } from './errorStrings';

/** Returns a function that gives the user's text for a thrown error or a WriteFailure. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation('errors');
  return useCallback(error => t(getErrorStringKey(error)), [t]);
}

function getErrorStringKey(error: unknown): ErrorStringKey {
  if (error instanceof NetworkError) {
    return 'no_connection';
  }
  const hasBody = error instanceof ApiError || error instanceof RequestError;
  const { code, conflictingSaleIds } = hasBody ? error.body : Object(error);
  if (conflictingSaleIds) {
    return 'sales_conflict';
  }
  return Object.hasOwn(errorStrings.en, code) ? code : 'unexpected';
}
