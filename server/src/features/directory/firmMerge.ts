import {
  applyFirmMerge,
  createValidationError,
  type Firm,
  RequestError,
} from '@kulis/domain';

import type { WriteContext } from '../../http/write';
import { lockFirmsExclusively } from './firmLock';
import { findFirm, getFirm, upsertFirms } from './firmRepository';
import { replaceFirm, resolveFirmId } from './mergedFirmRepository';
import { reassignNameKey } from './nameKeyRepository';

/** Returns the remaining firm. Succeeds unchanged when the two are one firm already. */
export async function mergeFirm(
  write: WriteContext,
  firmId: string,
  targetFirmId: string,
): Promise<Firm> {
  const { client } = write;
  if (firmId === targetFirmId) {
    throw createValidationError({ targetFirmId: 'invalid' });
  }
  await lockFirmsExclusively(client);
  const sourceFirm = await getFirm(client, await resolveFirmId(client, firmId));
  const targetFirm = await findFirm(
    client,
    await resolveFirmId(client, targetFirmId),
  );
  if (!targetFirm) {
    throw createValidationError({ targetFirmId: 'unknown_reference' });
  }
  if (sourceFirm.id === targetFirm.id) {
    return targetFirm;
  }
  // A merge cannot be undone, so it must not extend to a firm that its author did not name.
  if (sourceFirm.id !== firmId) {
    throw new RequestError(
      'firm_already_merged',
      `Firm ${firmId} has been merged into ${sourceFirm.id}`,
    );
  }
  const mergedFirm = applyFirmMerge(targetFirm, sourceFirm);
  await upsertFirms(client, [mergedFirm]);
  await replaceFirm(write, sourceFirm, targetFirm);
  await reassignNameKey(client, 'firms', sourceFirm.name);
  return mergedFirm;
}
