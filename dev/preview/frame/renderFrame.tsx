import './frame.css';

import { type ReactElement, useEffect, useRef, useState } from 'react';
import { createRoot } from 'react-dom/client';

import {
  getSettings,
  type PreviewSettings,
  subscribeToSettings,
  updateSettings,
} from '../settings';

function PhoneFrame(): ReactElement {
  const iframeRef = useRef<HTMLIFrameElement>(null);
  const [settings, setSettings] = useState(getSettings);

  useEffect(() => subscribeToSettings(() => setSettings(getSettings())), []);

  function setCameraImages(images: File[]): void {
    iframeRef.current?.contentWindow?.previewControls.setCameraImages(images);
  }

  return (
    <main className="frame">
      <iframe ref={iframeRef} title="Kulis" src={window.location.href} />
      <aside>
        <h1>Kulis preview</h1>
        <p>
          The phone app in a browser, with a simulated camera, file system and
          share sheet.
        </p>
        <label className="inline">
          <input
            type="checkbox"
            role="switch"
            checked={settings.isAirplaneModeOn}
            onChange={event =>
              updateSettings({ isAirplaneModeOn: event.target.checked })
            }
          />
          Airplane mode
        </label>
        <label>
          Camera permission
          <select
            value={settings.cameraPermission}
            onChange={event =>
              updateSettings({
                cameraPermission: event.target
                  .value as PreviewSettings['cameraPermission'],
              })
            }
          >
            <option value="granted">Allowed</option>
            <option value="prompt">Ask next time</option>
            <option value="denied">Denied</option>
          </select>
        </label>
        <label>
          Camera images
          <input
            type="file"
            accept="image/*"
            multiple
            onChange={event =>
              setCameraImages(Array.from(event.target.files ?? []))
            }
          />
        </label>
        <label>
          Safe area
          <select
            value={settings.safeArea}
            onChange={event =>
              updateSettings({
                safeArea: event.target.value as PreviewSettings['safeArea'],
              })
            }
          >
            <option value="none">None</option>
            <option value="ios">iPhone</option>
            <option value="android">Android</option>
          </select>
        </label>
        <p>
          Drawings:{' '}
          <a href="https://github.com/googlefonts/noto-emoji">Noto Emoji</a> by
          Google, Apache License 2.0.
        </p>
      </aside>
    </main>
  );
}

export function renderFrame(container: HTMLElement): void {
  createRoot(container).render(<PhoneFrame />);
}
