import { useEffect, useRef, useState } from 'react';
import { useNavigation, usePreventRemove } from '@react-navigation/native';

/** A capture that takes longer no longer keeps the camera open. */
const CAPTURE_TIMEOUT_MS = 10_000;

interface PendingCaptures {
  hasPendingCaptures: boolean;
  trackCapture(capture: Promise<unknown>): void;
  /** Of several calls during a capture, only the last one's action runs. */
  runAfterCaptures(action: () => void): void;
}

/** Stopping the camera aborts a capture in progress, so this delays leaving the screen until each one has ended. */
export function usePendingCaptures(): PendingCaptures {
  const navigation = useNavigation();
  const [captures, setCaptures] = useState<Promise<unknown>[]>([]);
  const deferredAction = useRef<() => void>(null);
  const hasPendingCaptures = captures.length > 0;

  usePreventRemove(hasPendingCaptures, ({ data }) =>
    runAfterCaptures(() => navigation.dispatch(data.action)),
  );

  useEffect(() => {
    if (!hasPendingCaptures) {
      deferredAction.current?.();
      deferredAction.current = null;
    }
  }, [hasPendingCaptures]);

  function runAfterCaptures(action: () => void): void {
    if (hasPendingCaptures) {
      deferredAction.current = action;
    } else {
      action();
    }
  }

  function trackCapture(capture: Promise<unknown>): void {
    const timer = setTimeout(removeCapture, CAPTURE_TIMEOUT_MS);
    setCaptures(current => [...current, capture]);
    capture.then(removeCapture, removeCapture);

    function removeCapture(): void {
      clearTimeout(timer);
      setCaptures(current => current.filter(other => other !== capture));
    }
  }

  return { hasPendingCaptures, trackCapture, runAfterCaptures };
}
