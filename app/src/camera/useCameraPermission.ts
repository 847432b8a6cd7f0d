import { useEffect, useState } from 'react';

import { useDevice } from '../services/contexts';
import { useAppSelector } from '../store/hooks';

type CameraPermission = 'requesting' | 'granted' | 'denied';

/** Asks once on mount, and reads the permission again when the user returns from the system settings. */
export function useCameraPermission(): CameraPermission {
  const { camera } = useDevice();
  const isForeground = useAppSelector(state => state.connection.isForeground);
  const [permission, setPermission] = useState<CameraPermission>(() =>
    camera.hasPermission() ? 'granted' : 'requesting',
  );

  useEffect(() => {
    if (permission === 'requesting') {
      camera.requestPermission().then(
        isGranted => setPermission(isGranted ? 'granted' : 'denied'),
        () => setPermission('denied'),
      );
    }
  }, [camera, permission]);

  useEffect(() => {
    if (isForeground && camera.hasPermission()) {
      setPermission('granted');
    }
  }, [camera, isForeground]);

  return permission;
}
