import {
  type ErrorInfo,
  type ReactElement,
  useCallback,
  useLayoutEffect,
  useState,
} from 'react';
import { ActionSheetProvider } from '@expo/react-native-action-sheet';
import { QueryClientProvider } from '@tanstack/react-query';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider, useTranslation } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import type { User } from '@kulis/domain';

import { CrashScreen, LaunchScreen } from './components';
import type { DeviceServices } from './device/deviceServices';
import { useSessionStorageRecovery } from './features/session/hooks/useSessionStorageRecovery';
import { SignInScreen } from './features/session/screens/SignInScreen';
import { UpdateScreen } from './features/session/screens/UpdateScreen';
import { createI18n } from './i18n/createI18n';
import { listStackFrames } from './logging/describeError';
import { RootNavigator } from './navigation/RootNavigator';
import { startAppServices } from './services/appServices';
import {
  AppServicesContext,
  DeviceContext,
  useAppServices,
  useDevice,
  UserContext,
  UserServicesContext,
} from './services/contexts';
import { startUserServices } from './services/userServices';
import { useStartedServices } from './services/useStartedServices';
import { useAppSelector } from './store/hooks';
import { ThemeProvider } from './theme';

interface AppProps {
  deviceServices: DeviceServices;
  apiBaseUrl: string;
}

export function App({ deviceServices, apiBaseUrl }: AppProps): ReactElement {
  const [i18n] = useState(() =>
    createI18n(deviceServices.locale.getPreferredLanguage()),
  );

  function logCrash(error: unknown, { componentStack }: ErrorInfo): void {
    const components = listStackFrames(componentStack ?? '').join('\n');
    deviceServices.logger.error(
      `The crash screen opened\n${components}`,
      error,
    );
  }

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <ThemeProvider>
              <DeviceContext value={deviceServices}>
                <ErrorBoundary
                  FallbackComponent={CrashScreen}
                  onError={logCrash}
                >
                  <AppServicesLoader apiBaseUrl={apiBaseUrl} />
                </ErrorBoundary>
              </DeviceContext>
            </ThemeProvider>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function AppServicesLoader({
  apiBaseUrl,
}: {
  apiBaseUrl: string;
}): ReactElement {
  const deviceServices = useDevice();
  const services = useStartedServices(
    useCallback(
      () => startAppServices(deviceServices, apiBaseUrl),
      [deviceServices, apiBaseUrl],
    ),
  );
  if (!services) {
    return <LaunchScreen />;
  }
  return (
    <AppServicesContext value={services}>
      <StoreProvider store={services.store}>
        <SessionSwitch />
      </StoreProvider>
    </AppServicesContext>
  );
}

function SessionSwitch(): ReactElement {
  const { i18n } = useTranslation();
  const { locale } = useDevice();
  const language =
    useAppSelector(state => state.preferences.language) ??
    locale.getPreferredLanguage();
  const user = useAppSelector(state => state.session.user);
  const isAppOutdated = useAppSelector(state => state.connection.isAppOutdated);

  useLayoutEffect(() => {
    if (i18n.language !== language) {
      void i18n.changeLanguage(language);
    }
  }, [i18n, language]);

  if (isAppOutdated) {
    return <UpdateScreen />;
  }
  return user ? <SignedInApp key={user.id} user={user} /> : <SignInScreen />;
}

function SignedInApp({ user }: { user: User }): ReactElement {
  const appServices = useAppServices();
  useSessionStorageRecovery();
  const services = useStartedServices(
    useCallback(
      () => startUserServices(appServices, user.id),
      [appServices, user.id],
    ),
  );
  if (!services) {
    return <LaunchScreen />;
  }
  return (
    <UserServicesContext value={services}>
      <UserContext value={user}>
        <QueryClientProvider client={services.queryClient}>
          <ActionSheetProvider>
            <RootNavigator />
          </ActionSheetProvider>
        </QueryClientProvider>
      </UserContext>
    </UserServicesContext>
  );
}
