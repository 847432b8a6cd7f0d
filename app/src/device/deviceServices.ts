import type { ComponentType, Ref } from 'react';

import type { IsoDate, Language } from '@kulis/domain';

import type { Logger } from '../logging/Logger';
import type { FileStore, FileTransfer, StoredFile } from './fileServices';

export type Unsubscribe = () => void;

export interface CameraHandle {
  /** Resolves to the URI of a temporary, full-size JPEG. Calls may overlap. */
  capturePhoto(): Promise<string>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  isActive: boolean;
  isTorchOn: boolean;
  /** Called when capturePhoto can be used. */
  onReady(capabilities: { hasTorch: boolean }): void;
  /** Called when the device has no camera or the camera session fails. */
  onError(error: Error): void;
}

export interface Camera {
  hasPermission(): boolean;
  /** Prompts only while the system allows it. Resolves to whether access is granted. */
  requestPermission(): Promise<boolean>;
  openSettings(): Promise<void>;
  /** Fills its parent view. */
  Preview: ComponentType<CameraPreviewProps>;
}

export interface Gallery {
  /** Resolves to the URIs of temporary image files in any format, with null for a photo that failed to load; to [] on cancel. */
  pickPhotos(options: { allowsMultiple: boolean }): Promise<(string | null)[]>;
}

export interface ImageResizer {
  /** Resolves to the URI of a temporary, upright JPEG within PHOTO_LONG_EDGE_PIXELS at PHOTO_QUALITY_PERCENT. */
  compressPhoto(source: StoredFile): Promise<string>;
}

export interface PickedDocument {
  /** A temporary local copy. */
  uri: string;
  name: string;
}

export interface DocumentPicker {
  /** Resolves to null on cancel. The content is not verified. */
  pickPdf(): Promise<PickedDocument | null>;
}

/** A file must be in the "exports" directory. Every method resolves on cancel too. */
export interface ShareSheet {
  shareText(text: string): Promise<void>;
  shareFile(file: StoredFile, contentType: string): Promise<void>;
  /** Opens the file in the system's document viewer. */
  viewFile(file: StoredFile, contentType: string): Promise<void>;
}

export interface Dialer {
  /** Opens the phone app, where the user starts the call. number is in the E.164 format. */
  dialNumber(number: string): Promise<void>;
}

export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** A call takes at most 999 keys, and a value at most 2 MB. */
export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all entries or none. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

export interface Connectivity {
  /** Calls listener with the current state and on every change. The state is a hint; requests decide. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
  /** Calls listener when the app enters or leaves the foreground. */
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface DatePickerProps {
  value: IsoDate;
  minimumDate?: IsoDate;
  language: Language;
  accentColor: string;
  onChange(date: IsoDate): void;
  /** Called after a choice or a cancellation, when the picker should be unmounted. */
  onClose(): void;
}

interface AlertButton<Choice extends string> {
  choice: Choice;
  label: string;
  style?: 'cancel' | 'destructive';
}

export interface AlertOptions<Choice extends string> {
  title: string;
  message?: string;
  /** At most three, which is Android's limit. */
  buttons: AlertButton<Choice>[];
}

export interface Alerts {
  /** Resolves to the pressed button's choice; to null when the alert is dismissed. */
  showAlert<Choice extends string>(
    options: AlertOptions<Choice>,
  ): Promise<Choice | null>;
}

export interface Haptics {
  triggerFeedback(type: 'shutter' | 'selection' | 'success' | 'error'): void;
}

export interface WakeLock {
  /** Keeps the screen on until the result of every call has been called, once each. */
  acquire(): Unsubscribe;
}

export interface Locale {
  getPreferredLanguage(): Language;
}

/** Everything that the app needs from the phone. An entry point hands an implementation to App. */
export interface DeviceServices {
  camera: Camera;
  gallery: Gallery;
  imageResizer: ImageResizer;
  documentPicker: DocumentPicker;
  fileStore: FileStore;
  fileTransfer: FileTransfer;
  fetch(url: string, options: RequestInit): Promise<Response>;
  shareSheet: ShareSheet;
  dialer: Dialer;
  secureStorage: SecureStorage;
  keyValueStorage: KeyValueStorage;
  connectivity: Connectivity;
  appLifecycle: AppLifecycle;
  /** Mounted below a date field while it is open: an inline calendar on iOS, a dialog on Android. */
  DatePicker: ComponentType<DatePickerProps>;
  alerts: Alerts;
  haptics: Haptics;
  wakeLock: WakeLock;
  locale: Locale;
  logger: Logger;
}
