import { createRoot } from 'react-dom/client';

import { App } from '@kulis/app/src/App';

import { browserDeviceServices } from './device/browserDeviceServices';
import { setCameraImages } from './device/fakeCamera';
import { getSettings, subscribeToSettings, updateSettings } from './settings';

function applySafeArea(): void {
  document.body.dataset.safeArea = getSettings().safeArea;
}

export function renderApp(container: HTMLElement): void {
  window.previewControls = { updateSettings, setCameraImages };
  applySafeArea();
  subscribeToSettings(applySafeArea);

  createRoot(container).render(
    <App
      deviceServices={browserDeviceServices}
      apiBaseUrl={`${window.location.origin}/api`}
    />,
  );
}
