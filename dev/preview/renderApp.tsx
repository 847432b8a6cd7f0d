import { createRoot } from 'react-dom/client';

import { App } from '@kulis/app/src/App';

import { browserDeviceServices } from './device/browserDeviceServices';
import { setCameraImages } from './device/fakeCamera';
import { setFontScale } from './device/fontScale';
import { resetNavigation } from './device/navigation';
import { getSettings, subscribeToSettings, updateSettings } from './settings';

function applySafeArea(): void {
  document.body.dataset.safeArea = getSettings().safeArea;
}

export function renderApp(container: HTMLElement): void {
  window.previewControls = {
    updateSettings,
    setCameraImages,
    setFontScale,
    resetNavigation,
  };
  applySafeArea();
  subscribeToSettings(applySafeArea);

  createRoot(container).render(
    <App
      deviceServices={browserDeviceServices}
      apiBaseUrl={`${window.location.origin}/api`}
    />,
  );
}
