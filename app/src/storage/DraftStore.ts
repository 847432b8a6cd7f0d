import type { UserStore } from '../store/userStore';
import { type DraftChanges, draftsChanged } from './draftsSlice';
import type { UserStorage } from './UserStorage';

export class DraftStore {
  constructor(
    private readonly store: UserStore,
    private readonly storage: UserStorage,
  ) {}

  getDraftValue<Value>(draftKey: string): Value | undefined {
    return this.store.getState().drafts[draftKey]?.value as Value | undefined;
  }

  /** Shows the changes at once. Rejects with a LocalError when they could not be persisted. */
  changeDrafts(drafts: DraftChanges): Promise<void> {
    this.store.dispatch(draftsChanged(drafts));
    return this.storage.commitChanges({ drafts });
  }
}
