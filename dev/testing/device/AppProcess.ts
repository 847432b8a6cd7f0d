import type { DeviceServices } from '@kulis/app/src/device/deviceServices';

type AsyncMethod = (...values: unknown[]) => Promise<unknown>;

/** One run of the app on a phone. After kill, no call to storage, files or the network starts or returns. */
export class AppProcess {
  readonly device: DeviceServices;
  /** Resolves on kill. */
  readonly exit: Promise<void>;
  isKilled = false;
  private remainingStepCount = Infinity;
  private notifyExit?: () => void;

  constructor(device: DeviceServices) {
    this.exit = new Promise(resolve => {
      this.notifyExit = resolve;
    });
    this.device = {
      ...device,
      fetch: (url, options) =>
        this.runRequest(() => device.fetch(url, options)),
      fileStore: this.guardService(device.fileStore),
      fileTransfer: {
        uploadFile: request =>
          this.runRequest(() => device.fileTransfer.uploadFile(request)),
        downloadFile: request =>
          this.runRequest(() => device.fileTransfer.downloadFile(request)),
      },
      imageResizer: this.guardService(device.imageResizer),
      keyValueStorage: this.guardService(device.keyValueStorage),
      secureStorage: this.guardService(device.secureStorage),
    };
  }

  kill(): void {
    this.isKilled = true;
    this.notifyExit?.();
  }

  /** The start and the return of a device call are one step each. */
  killAfterSteps(stepCount: number): void {
    this.remainingStepCount = stepCount;
  }

  private guardService<Service extends object>(service: Service): Service {
    return new Proxy(service, {
      get:
        (target, methodName): AsyncMethod =>
        (...values) =>
          this.runCall(() =>
            (Reflect.get(target, methodName) as AsyncMethod).apply(
              target,
              values,
            ),
          ),
    });
  }

  /** Rejects on kill, which clears the caller's timeout timer. A request in flight still reaches the server. */
  private runRequest<Result>(send: () => Promise<Result>): Promise<Result> {
    return Promise.race([
      this.runCall(send),
      this.exit.then(() => Promise.reject(new Error('The app was killed'))),
    ]);
  }

  private async runCall<Result>(call: () => Promise<Result>): Promise<Result> {
    if (!this.consumeStep()) {
      return waitForever();
    }
    return call().finally(() =>
      this.consumeStep() ? undefined : waitForever(),
    );
  }

  /** Returns whether the process is still running. */
  private consumeStep(): boolean {
    if (this.remainingStepCount === 0) {
      this.kill();
    }
    this.remainingStepCount -= 1;
    return !this.isKilled;
  }
}

function waitForever(): Promise<never> {
  return new Promise(() => undefined);
}
