import { RequestError } from '@kulis/domain';

/** existingId lets a phone point its queued writes at the record that has the name. */
export function createDuplicateNameError(
  existingId: string | undefined,
): RequestError {
  return new RequestError('duplicate_name', 'name is already in use', {
    fieldErrors: { name: 'duplicate' },
    existingId,
  });
}
