import type { DeviceServices } from '@kulis/app/src/device/deviceServices';
import {
  type AppServices,
  startAppServices,
} from '@kulis/app/src/services/appServices';
import {
  startUserServices,
  type UserServices,
} from '@kulis/app/src/services/userServices';
import {
  DEFAULT_SYNC_TIMING,
  type SyncTiming,
} from '@kulis/app/src/sync/timing';

import { TEST_PASSWORD } from '../accounts/testUsers';
import { AppProcess } from './AppProcess';

/** One run of the app's real services, started and stopped as App does it, without screens. */
export class HeadlessApp {
  readonly process: AppProcess;
  private startedAppServices: AppServices | undefined;
  private startedUserServices: UserServices | undefined;

  constructor(
    device: DeviceServices,
    private readonly apiBaseUrl: string,
    private readonly timing: Partial<SyncTiming> = {},
  ) {
    this.process = new AppProcess(device);
  }

  get appServices(): AppServices {
    return requireStarted(this.startedAppServices, 'AppServices');
  }

  get services(): UserServices {
    return requireStarted(this.startedUserServices, 'UserServices');
  }

  isSignedIn(): boolean {
    return this.appServices.store.getState().session.user !== null;
  }

  async launch(): Promise<void> {
    this.startedAppServices = await startAppServices(
      this.process.device,
      this.apiBaseUrl,
      { ...DEFAULT_SYNC_TIMING, ...this.timing },
    );
    this.stopOnExit(this.appServices);
    const { user } = this.appServices.store.getState().session;
    if (user) {
      await this.startSession(user.id);
    }
  }

  async signIn(username: string): Promise<void> {
    await this.stopUserServices();
    const user = await this.appServices.sessionManager.signIn({
      username,
      password: TEST_PASSWORD,
    });
    await this.startSession(user.id);
  }

  async signOut(): Promise<void> {
    await this.appServices.sessionManager.signOut();
    await this.stopUserServices();
  }

  private async startSession(userId: string): Promise<void> {
    this.startedUserServices = await startUserServices(
      this.appServices,
      userId,
    );
    this.stopOnExit(this.services);
  }

  /** A killed process no longer reaches the device, so stopping only clears its timers. */
  private stopOnExit(services: AppServices | UserServices): void {
    void this.process.exit.then(() => services.stop());
  }

  private async stopUserServices(): Promise<void> {
    await this.startedUserServices?.stop();
    this.startedUserServices = undefined;
  }
}

function requireStarted<Services>(
  services: Services | undefined,
  name: string,
): Services {
  if (!services) {
    throw new Error(`${name} have not been started`);
  }
  return services;
}
