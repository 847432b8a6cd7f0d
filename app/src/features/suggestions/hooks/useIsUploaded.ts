import { useAppSelector } from '@kulis/app/src/store/hooks';

/** Returns whether the server has the photo, which is when its upload has left the queue. */
export function useIsUploaded(photoKey: string | null | undefined): boolean {
  return useAppSelector(
    state =>
      Boolean(photoKey) &&
      !state.writeQueue.writes.some(write => write.id === photoKey),
  );
}
