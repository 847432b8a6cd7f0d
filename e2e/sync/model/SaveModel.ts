import { LocalError } from '@kulis/app/src/api/errors';
import type { Operation } from '@kulis/app/src/sync/pendingWrite';

import type { TestPhone } from '../support/TestPhone';

export interface Save {
  phone: TestPhone;
  operation: Operation;
  /** What the effect log records each time that the server applies the operation. */
  marker: string;
  /** The column values that the user saw when saving, and at each confirmation of a conflict. */
  seenRows: object[];
  /** What the phone answered. "interrupted" means that the app was killed before it answered. */
  outcome: 'confirmed' | 'storageFailed' | 'interrupted';
}

/** What the users did and what their phones told them. */
export class SaveModel {
  readonly saves: Save[] = [];
  /** The keys of all confirmed photos. */
  readonly photoKeys: string[] = [];
  /** The keys of the confirmed photos that no save has used, with their phones. */
  readonly unnamedPhotos = new Map<string, TestPhone>();
  /** The entities that were queued on the shared sale when its rejected lines were moved to a new Draft. */
  readonly possiblyMovedIds = new Set<string>();

  createMarker() {
    return `marker-${this.saves.length}`;
  }

  /** Returns the phone's confirmed operations of one type. */
  findOperations<Type extends Operation['type']>(phone: TestPhone, type: Type) {
    return this.saves
      .filter(
        save =>
          save.phone === phone &&
          save.outcome === 'confirmed' &&
          save.operation.type === type,
      )
      .map(save => save.operation as Extract<Operation, { type: Type }>);
  }

  async recordSave(save: Omit<Save, 'outcome'>, attempt: Promise<unknown>) {
    const outcome = await waitForOutcome(save.phone, attempt);
    this.saves.push({ ...save, outcome });
    return outcome;
  }
}

export async function waitForOutcome(
  phone: TestPhone,
  attempt: Promise<unknown>,
): Promise<Save['outcome']> {
  try {
    return await Promise.race([
      attempt.then(() => 'confirmed' as const),
      phone.app.process.exit.then(() => 'interrupted' as const),
    ]);
  } catch (error) {
    if (error instanceof LocalError && error.code === 'phone_storage_failed') {
      return 'storageFailed';
    }
    throw error;
  }
}
