import { z } from 'zod';

import { idSchema } from '../common/fields';
import type { Firm, FirmInput } from './directory';

export const BLANK_FIRM_DETAILS = {
  taxOffice: null,
  taxNo: null,
  phone: null,
  email: null,
  billingAddress: null,
};
type FirmDetailField = keyof typeof BLANK_FIRM_DETAILS;
export const FIRM_DETAIL_FIELDS = Object.keys(
  BLANK_FIRM_DETAILS,
) as FirmDetailField[];

export const firmMergeInputSchema = z.object({ targetFirmId: idSchema });

/** Returns firm with its blank details taken from source. */
export function fillFirmDetails(firm: Firm, source: FirmInput): Firm {
  const filledFirm = { ...firm };
  for (const field of FIRM_DETAIL_FIELDS) {
    filledFirm[field] ??= source[field] ?? null;
  }
  return filledFirm;
}

/** Returns targetFirm after sourceFirm has been merged into it. */
export function applyFirmMerge(targetFirm: Firm, sourceFirm: Firm): Firm {
  return {
    ...fillFirmDetails(targetFirm, sourceFirm),
    isArchived: targetFirm.isArchived && sourceFirm.isArchived,
  };
}

/** Two tax numbers mean two legal entities, however alike their names are. */
export function haveDifferentTaxNumbers(
  left: Pick<FirmInput, 'taxNo'>,
  right: Pick<FirmInput, 'taxNo'>,
): boolean {
  const [leftNumber, rightNumber] = [left, right].map(({ taxNo }) =>
    taxNo?.replace(/^0+|\W/g, ''),
  );
  return Boolean(leftNumber && rightNumber) && leftNumber !== rightNumber;
}
