import type { DeviceServices } from '../deviceServices';
import { alerts } from './alerts';
import { appLifecycle } from './appLifecycle';
import { camera } from './camera';
import { connectivity } from './connectivity';
import { DatePicker } from './DatePicker';
import { dialer } from './dialer';
import { documentPicker } from './documentPicker';
import { fileStore } from './fileStore';
import { fileTransfer } from './fileTransfer';
import { gallery } from './gallery';
import { haptics } from './haptics';
import { imageResizer } from './imageResizer';
import { keyValueStorage } from './keyValueStorage';
import { locale } from './locale';
import { logger } from './logger';
import { secureStorage } from './secureStorage';
import { shareSheet } from './shareSheet';
import { wakeLock } from './wakeLock';

export const nativeDeviceServices: DeviceServices = {
  camera,
  gallery,
  imageResizer,
  documentPicker,
  fileStore,
  fileTransfer,
  fetch: (url, options) => fetch(url, options),
  shareSheet,
  dialer,
  secureStorage,
  keyValueStorage,
  connectivity,
  appLifecycle,
  DatePicker,
  alerts,
  haptics,
  wakeLock,
  locale,
  logger,
};
