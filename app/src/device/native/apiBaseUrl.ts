import { type TurboModule, TurboModuleRegistry } from 'react-native';

const DEVELOPMENT_API_PORT = 3000;

interface SourceCodeModule extends TurboModule {
  getConstants(): { scriptURL: string };
}

function getMetroHostname(): string {
  const { scriptURL } =
    TurboModuleRegistry.getEnforcing<SourceCodeModule>(
      'SourceCode',
    ).getConstants();
  // Without Metro, an iOS debug build loads its embedded bundle from a file:// URL.
  return new URL(scriptURL).hostname || 'localhost';
}

/** configuredUrl is KULIS_API_URL. metro.config.js makes it mandatory in a release bundle. */
export function getApiBaseUrl(configuredUrl: string | undefined): string {
  if (configuredUrl) {
    return configuredUrl.replace(/\/+$/, '');
  }
  return `http://${getMetroHostname()}:${DEVELOPMENT_API_PORT}`;
}
