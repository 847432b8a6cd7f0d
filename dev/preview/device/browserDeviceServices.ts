import type {
  AppLifecycle,
  DeviceServices,
} from '@kulis/app/src/device/deviceServices';
import { createLogger } from '@kulis/app/src/logging/Logger';

import { alerts } from './alerts';
import { CalendarDatePicker } from './CalendarDatePicker';
import { fakeCamera } from './fakeCamera';
import { documentPicker, gallery } from './filePickers';
import { fileStore } from './fileStore';
import { fileTransfer } from './fileTransfer';
import { imageResizer } from './imageResizer';
import { connectivity, fetchUnlessOffline } from './network';
import { shareSheet } from './shareSheet';
import { openKeyValueStorage, secureStorage } from './storage';

const appLifecycle: AppLifecycle = {
  subscribe(listener) {
    const notifyListener = (): void => listener(!document.hidden);
    document.addEventListener('visibilitychange', notifyListener);
    return () =>
      document.removeEventListener('visibilitychange', notifyListener);
  },
};

export const browserDeviceServices: DeviceServices = {
  camera: fakeCamera,
  gallery,
  imageResizer,
  documentPicker,
  fileStore,
  fileTransfer,
  fetch: fetchUnlessOffline,
  shareSheet,
  dialer: {
    async dialNumber(number) {
      await alerts.showAlert({
        title: `Call ${number}`,
        buttons: [{ choice: 'close', label: 'Close' }],
      });
    },
  },
  secureStorage,
  keyValueStorage: openKeyValueStorage('keyValueStorage'),
  logger: createLogger(openKeyValueStorage('log')),
  connectivity,
  appLifecycle,
  DatePicker: CalendarDatePicker,
  alerts,
  haptics: { triggerFeedback() {} },
  wakeLock: { acquire: () => () => undefined },
  locale: {
    getPreferredLanguage: () =>
      navigator.language.startsWith('tr') ? 'tr' : 'en',
  },
};
