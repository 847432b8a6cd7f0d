import type { NamedReference, ReferenceData } from '@kulis/domain';
import { removeById, upsertById } from '@kulis/app/src/utils/collections';

/** Returns the id of the firm that firmId was merged into, or else firmId. */
export function resolveFirmId<Id extends string | null | undefined>(
  referenceData: ReferenceData | undefined,
  firmId: Id,
): Id | string {
  const mergedFirm = referenceData?.mergedFirms?.find(
    ({ id }) => id === firmId,
  );
  return mergedFirm?.targetFirmId ?? firmId;
}

/** Has no effect where the server's merge has none: on a source that is merged already, or that is the target's target. */
export function applyReferenceMerge(
  referenceData: ReferenceData,
  { id, name }: NamedReference,
  requestedTargetId: string,
): ReferenceData {
  const { firms, archivedFirms = [], mergedFirms = [] } = referenceData;
  const targetFirmId = resolveFirmId(referenceData, requestedTargetId);
  if (targetFirmId === id || resolveFirmId(referenceData, id) !== id) {
    return referenceData;
  }
  return {
    ...referenceData,
    firms: removeById(firms, id),
    archivedFirms: removeById(archivedFirms, id),
    mergedFirms: upsertById(mergedFirms, { id, name, targetFirmId }).map(
      firm => (firm.targetFirmId === id ? { ...firm, targetFirmId } : firm),
    ),
  };
}
