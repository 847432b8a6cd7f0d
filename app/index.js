// Hermes lacks crypto.getRandomValues, which uuid needs.
import 'react-native-get-random-values';

import { createElement } from 'react';
import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { App } from './src/App';
import { getApiBaseUrl } from './src/device/native/apiBaseUrl';
import { nativeDeviceServices } from './src/device/native/nativeDeviceServices';
import { logUncaughtErrors } from './src/device/native/uncaughtErrors';

logUncaughtErrors(nativeDeviceServices.logger);

// babel.config.js inlines this variable at bundle time.
const apiBaseUrl = getApiBaseUrl(process.env.KULIS_API_URL);

function NativeApp() {
  return createElement(App, {
    deviceServices: nativeDeviceServices,
    apiBaseUrl,
  });
}

AppRegistry.registerComponent(appName, () => NativeApp);
