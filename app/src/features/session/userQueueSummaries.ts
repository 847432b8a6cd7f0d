import type { User } from '@kulis/domain';
import type { AppServices } from '@kulis/app/src/services/appServices';
import {
  listStoredUserIds,
  type UserStorage,
} from '@kulis/app/src/storage/UserStorage';
import { readUserData } from '@kulis/app/src/store/userData';
import {
  countUnsentWrites,
  findUnsentWrites,
  type UnsentCounts,
} from '@kulis/app/src/sync/writeReferences';

export interface UserQueueSummary extends UnsentCounts {
  id: string;
  /** Undefined when storage was full at every start of that user's session. */
  displayName: string | undefined;
}

/** Lets Sign in name the user after the session has ended. Never rejects. */
export function storeAccountName(
  storage: UserStorage,
  { displayName }: User,
): Promise<void> {
  return storage
    .commitChanges({ account: { user: { displayName } } })
    .catch(() => undefined);
}

/** Returns the users who have unsent photos or changes on this phone. */
export async function readUserQueueSummaries({
  device,
  openUserStorage,
}: AppServices): Promise<UserQueueSummary[]> {
  const users: UserQueueSummary[] = [];
  for (const id of await listStoredUserIds(device.keyValueStorage)) {
    const storage = openUserStorage(id);
    const account =
      await storage.readRecords<Pick<User, 'displayName'>>('account');
    const { writes, drafts } = await readUserData(storage);
    const counts = countUnsentWrites(findUnsentWrites(writes, drafts));
    users.push({ id, displayName: account.user?.displayName, ...counts });
  }
  return users.filter(user => user.photoCount + user.changeCount > 0);
}
