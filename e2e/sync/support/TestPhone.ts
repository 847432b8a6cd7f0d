import { planDiscard } from '@kulis/app/src/features/syncStatus/discardPlan';
import type { Operation } from '@kulis/app/src/sync/pendingWrite';
import type { SyncTiming } from '@kulis/app/src/sync/timing';
import { findBlockedWrites } from '@kulis/app/src/sync/writeOrder';
import { FakeDevice } from '@kulis/dev/testing/device/FakeDevice';
import { HeadlessApp } from '@kulis/dev/testing/device/HeadlessApp';
import { waitUntil } from '@kulis/dev/testing/waitUntil';

/** The backoff of writes and of the connection probe outlasts the test. */
export const NO_RETRY_TIMING = { retryDelayMs: 60 * 60_000 };

const phones = new Set<TestPhone>();

afterEach(killPhones);

export function killPhones() {
  phones.forEach(phone => phone.app.process.kill());
  phones.clear();
}

/** A fake phone that runs the app's real services. */
export class TestPhone {
  readonly device = new FakeDevice();
  app: HeadlessApp;

  constructor(
    private readonly server: { url: string },
    private readonly timing: Partial<SyncTiming> = {},
  ) {}

  get services() {
    return this.app.services;
  }

  /** Kills the app if it is running, and launches it. */
  async restartApp() {
    this.app?.process.kill();
    this.app = new HeadlessApp(this.device, this.server.url, {
      retryDelayMs: 5,
      ...this.timing,
    });
    phones.add(this);
    await this.app.launch();
  }

  setOnline(isOnline: boolean) {
    this.device.connectivity.setValue(isOnline);
  }

  getState() {
    return this.app.appServices.store.getState();
  }

  getWrites() {
    return this.getState().writeQueue.writes;
  }

  countRequests(method: string, path: string) {
    return this.device.network.requests.filter(
      request => request.method === method && request.path === path,
    ).length;
  }

  saveOperation(operation: Operation, subject: string = operation.type) {
    return this.services.writeQueue.enqueueWrite({
      operation,
      subject,
    });
  }

  async discardFirstWrite() {
    const { changes } = planDiscard(this.services, this.getWrites()[0]);
    await this.services.writeQueue.changeWrites(() => changes);
  }

  /** Resolves to the photo's key. Nothing references the photo yet. */
  async takePhoto() {
    return this.services.localMedia.importPhoto(
      await this.device.camera.capturePhoto(),
      { subject: 'Photo' },
    );
  }

  /** Resolves to the key of a photo whose upload fails with photo_unreadable. */
  importUnreadablePhoto() {
    return this.services.localMedia.importPhoto(
      this.device.fileStore.createTemporaryFile(Buffer.from('not a photo')),
      { subject: 'Photo' },
    );
  }

  /** Returns whether only failed writes and their dependents are left. */
  isQueueDrained() {
    return findBlockedWrites(this.getWrites()).size === this.getWrites().length;
  }

  async updateCache() {
    await this.services.cacheMaintainer.updateCache();
    await this.services.cachePersister.flush();
  }

  async sendQueue() {
    this.setOnline(true);
    await waitUntil(() => this.isQueueDrained());
  }
}

/** Resolves once the first prefetch has finished. */
export async function launchPhone(
  server: { url: string },
  username = 'staff',
  timing: Partial<SyncTiming> = {},
) {
  const phone = new TestPhone(server, timing);
  await phone.restartApp();
  await phone.app.signIn(username);
  await phone.updateCache();
  return phone;
}

export async function launchOfflinePhone(
  server: { url: string },
  username = 'staff',
) {
  const phone = await launchPhone(server, username);
  phone.setOnline(false);
  return phone;
}
