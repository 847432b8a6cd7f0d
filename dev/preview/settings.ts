import type { InitialState } from '@react-navigation/routers';

export const SETTINGS_STORAGE_KEY = 'previewSettings';

/** The state of the simulated phone. It survives a reload. */
export interface PreviewSettings {
  isAirplaneModeOn: boolean;
  cameraPermission: 'granted' | 'prompt' | 'denied';
  safeArea: 'none' | 'ios' | 'android';
  /** Affects every JSON request except those of /auth/. */
  apiFault:
    | 'none'
    | 'no_response'
    | 'internal_error'
    | 'manager_required'
    | 'app_outdated';
}

/** What the side panel and the driver call on the app's window. */
export interface PreviewControls {
  updateSettings(changes: Partial<PreviewSettings>): void;
  /** The camera shows the next image after each photo. An empty array restores the drawings. */
  setCameraImages(images: Blob[]): void;
  setFontScale(fontScale: number): void;
  resetNavigation(state: InitialState): void;
}

declare global {
  interface Window {
    previewControls: PreviewControls;
  }
}

const listeners = new Set<() => void>();

export function getSettings(): PreviewSettings {
  return {
    isAirplaneModeOn: false,
    cameraPermission: 'granted',
    safeArea: 'none',
    apiFault: 'none',
    ...JSON.parse(localStorage.getItem(SETTINGS_STORAGE_KEY) ?? '{}'),
  };
}

export function updateSettings(changes: Partial<PreviewSettings>): void {
  localStorage.setItem(
    SETTINGS_STORAGE_KEY,
    JSON.stringify({ ...getSettings(), ...changes }),
  );
  listeners.forEach(listener => listener());
}

export function subscribeToSettings(listener: () => void): () => void {
  listeners.add(listener);
  // The side panel and the app are separate windows, and each gets this event for the other's changes.
  window.addEventListener('storage', listener);
  return () => {
    listeners.delete(listener);
    window.removeEventListener('storage', listener);
  };
}
