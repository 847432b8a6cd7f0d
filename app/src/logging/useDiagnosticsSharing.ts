import { useRef } from 'react';
import { Platform } from 'react-native';

import { throwStorageError } from '../api/errors';
import type { DeviceServices } from '../device/deviceServices';
import type { StoredFile } from '../device/fileServices';
import { useAlerts } from '../hooks/useAlerts';
import { useDevice } from '../services/contexts';
import { APP_VERSION } from '../utils/appVersion';

const DIAGNOSTICS_FILE: StoredFile = {
  directory: 'exports',
  fileName: 'kulis-diagnostics.txt',
};

/** Returns the function that opens the share sheet with the log. It needs no started services. */
export function useDiagnosticsSharing(): () => void {
  const device = useDevice();
  const { showError } = useAlerts();
  const isPreparing = useRef(false);

  return () => {
    if (isPreparing.current) {
      return;
    }
    isPreparing.current = true;
    writeDiagnosticsFile(device)
      .finally(() => {
        isPreparing.current = false;
      })
      .then(() => device.shareSheet.shareFile(DIAGNOSTICS_FILE, 'text/plain'))
      .catch(showError);
  };
}

async function writeDiagnosticsFile({
  fileStore,
  logger,
}: DeviceServices): Promise<void> {
  const header = `Kulis ${APP_VERSION} on ${describeSystem()}, ${new Date().toISOString()}`;
  await fileStore
    .writeTextFile(
      DIAGNOSTICS_FILE,
      `${header}\n\n${await logger.readText()}\n`,
    )
    .catch(throwStorageError);
}

function describeSystem(): string {
  if (Platform.OS === 'android') {
    const { Release, Manufacturer, Model } = Platform.constants;
    return `android ${Release} (${Manufacturer} ${Model})`;
  }
  return `${Platform.OS} ${Platform.Version}`;
}
