import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import type { FieldErrors } from '@kulis/domain';

/** Shows the server's field errors under the form's fields of the same names. */
export function showFieldErrors<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  fieldErrors: FieldErrors = {},
): void {
  for (const [field, message] of Object.entries(fieldErrors)) {
    if (field in form.getValues()) {
      form.setError(field as Path<Values>, { message });
    }
  }
}
