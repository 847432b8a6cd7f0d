import { useEffect } from 'react';
import sharp from 'sharp';

import {
  type Language,
  PHOTO_LONG_EDGE_PIXELS,
  PHOTO_QUALITY_PERCENT,
} from '@kulis/domain';
import type {
  DatePickerProps,
  DeviceServices,
  Dialer,
  DocumentPicker,
  Gallery,
  Haptics,
  ImageResizer,
  Locale,
  ShareSheet,
} from '@kulis/app/src/device/deviceServices';
import type { StoredFile } from '@kulis/app/src/device/fileServices';
import { createLogger } from '@kulis/app/src/logging/Logger';

import { FakeAlerts } from './FakeAlerts';
import { FakeCamera } from './FakeCamera';
import { FakeFileStore } from './FakeFileStore';
import { FakeNetwork } from './FakeNetwork';
import { FakeScreen } from './FakeScreen';
import { FakeStateSource } from './FakeStateSource';
import { FakeKeyValueStorage, FakeSecureStorage } from './FakeStorage';

export interface OpenedFile {
  fileName: string;
  contentType: string;
  content: Buffer;
}

/** An in-memory phone. Its storage outlives the app, so starting the app on it again is a restart. */
export class FakeDevice implements DeviceServices {
  language: Language = 'en';
  /** What the gallery returns; null is a photo that is only in the cloud, and [] a cancellation. */
  gallerySelection: (Buffer | null)[] = [];
  /** What the document picker returns; null is a cancellation. */
  documentSelection: { name: string; content: Buffer } | null = null;
  openDatePicker: DatePickerProps | null = null;
  readonly sharedTexts: string[] = [];
  readonly dialedNumbers: string[] = [];
  readonly sharedFiles: OpenedFile[] = [];
  readonly viewedFiles: OpenedFile[] = [];
  readonly hapticEvents: string[] = [];

  readonly fileStore = new FakeFileStore();
  readonly keyValueStorage = new FakeKeyValueStorage();
  readonly secureStorage = new FakeSecureStorage();
  readonly logger = createLogger(new FakeKeyValueStorage());
  readonly connectivity = new FakeStateSource();
  readonly appLifecycle = new FakeStateSource();
  readonly wakeLock = new FakeScreen(this.appLifecycle);
  readonly alerts = new FakeAlerts();
  readonly camera = new FakeCamera(this.fileStore);
  readonly network = new FakeNetwork(
    this.connectivity,
    this.wakeLock,
    this.fileStore,
  );
  readonly fileTransfer = this.network;
  readonly DatePicker: DeviceServices['DatePicker'] = createDatePicker(this);
  readonly locale: Locale = { getPreferredLanguage: () => this.language };
  readonly haptics: Haptics = {
    triggerFeedback: type => this.hapticEvents.push(type),
  };

  readonly gallery: Gallery = {
    pickPhotos: async () =>
      this.gallerySelection.map(
        content => content && this.fileStore.createTemporaryFile(content),
      ),
  };

  readonly documentPicker: DocumentPicker = {
    pickPdf: async () =>
      this.documentSelection && {
        name: this.documentSelection.name,
        uri: this.fileStore.createTemporaryFile(this.documentSelection.content),
      },
  };

  readonly imageResizer: ImageResizer = {
    compressPhoto: async source => {
      const content = await sharp(this.fileStore.readFile(source), {
        autoOrient: true,
      })
        .resize(PHOTO_LONG_EDGE_PIXELS, PHOTO_LONG_EDGE_PIXELS, {
          fit: 'inside',
          withoutEnlargement: true,
        })
        .jpeg({ quality: PHOTO_QUALITY_PERCENT })
        .toBuffer();
      return this.fileStore.createTemporaryFile(content);
    },
  };

  readonly dialer: Dialer = {
    dialNumber: async number => {
      this.dialedNumbers.push(number);
    },
  };

  readonly shareSheet: ShareSheet = {
    shareText: async text => {
      this.sharedTexts.push(text);
    },
    shareFile: async (file, contentType) =>
      this.recordOpenedFile(this.sharedFiles, file, contentType),
    viewFile: async (file, contentType) =>
      this.recordOpenedFile(this.viewedFiles, file, contentType),
  };

  fetch(url: string, options: RequestInit): Promise<Response> {
    return this.network.fetch(url, options);
  }

  private recordOpenedFile(
    openedFiles: OpenedFile[],
    file: StoredFile,
    contentType: string,
  ): void {
    if (file.directory !== 'exports') {
      throw new Error(
        `Android cannot share from the ${file.directory} directory`,
      );
    }
    openedFiles.push({
      fileName: file.fileName,
      contentType,
      content: this.fileStore.readFile(file),
    });
  }
}

function createDatePicker(device: FakeDevice): DeviceServices['DatePicker'] {
  return function FakeDatePicker(props) {
    useEffect(() => {
      device.openDatePicker = props;
      return () => {
        device.openDatePicker = null;
      };
    }, [props]);
    return null;
  };
}
