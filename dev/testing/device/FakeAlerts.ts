import type {
  AlertOptions,
  Alerts,
} from '@kulis/app/src/device/deviceServices';

export interface OpenAlert extends AlertOptions<string> {
  pressButton(label: string): void;
}

export class FakeAlerts implements Alerts {
  /** Oldest first. */
  readonly openAlerts: OpenAlert[] = [];

  showAlert<Choice extends string>(
    options: AlertOptions<Choice>,
  ): Promise<Choice | null> {
    return new Promise(resolve => {
      const openAlert: OpenAlert = {
        ...options,
        pressButton: label => {
          const button = options.buttons.find(
            candidate => candidate.label === label,
          );
          if (!button) {
            throw new Error(
              `Alert "${options.title}" has no button "${label}"`,
            );
          }
          this.openAlerts.splice(this.openAlerts.indexOf(openAlert), 1);
          resolve(button.choice);
        },
      };
      this.openAlerts.push(openAlert);
    });
  }
}
