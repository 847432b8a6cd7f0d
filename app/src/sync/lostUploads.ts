import type { ApiRequest } from '../api/HttpClient';
import type { LocalMedia } from '../media/LocalMedia';
import type { UploadOperation, WriteFailure } from './pendingWrite';

/** Returns an upload for each file that the server rejected as unknown, as after a restore, and this phone has. */
export async function findLostUploads(
  localMedia: LocalMedia,
  { body }: ApiRequest,
  { fieldErrors = {} }: WriteFailure,
): Promise<UploadOperation[]> {
  const unknownIds = Object.keys(fieldErrors)
    .filter(fieldPath => fieldErrors[fieldPath] === 'unknown_reference')
    .map(fieldPath => getFieldValue(body, fieldPath))
    .filter(value => typeof value === 'string');
  const uploads = await Promise.all(
    [...new Set(unknownIds)].map(id => localMedia.findUploadOperation(id)),
  );
  return uploads.filter(upload => upload !== null);
}

/** fieldPath is a key of fieldErrors, such as "lines.3.photoKey". */
function getFieldValue(body: unknown, fieldPath: string): unknown {
  return fieldPath
    .split('.')
    .reduce(
      (value, name) => (value as Record<string, unknown> | undefined)?.[name],
      body,
    );
}
