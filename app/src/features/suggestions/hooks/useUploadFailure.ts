import { useAppSelector } from '@kulis/app/src/store/hooks';
import type { WriteFailure } from '@kulis/app/src/sync/pendingWrite';

/** Returns why the photo cannot be uploaded; null while its upload is pending and after it is sent. */
export function useUploadFailure(photoKey: string): WriteFailure | null {
  return useAppSelector(
    state =>
      state.writeQueue.writes.find(write => write.id === photoKey)?.failure ??
      null,
  );
}
