import { z } from 'zod';

import { foldName } from '../common/text';

const TURKISH_IBAN_LENGTH = 26;
/** The letters before the country code, as in "IBAN No: TR33…". */
const LEADING_LABEL = /^\D+(?=[A-Z]{2}\d)/;

function normalizeIban(text: string): string {
  return foldName(text)
    .replace(/[ \p{P}]/gu, '')
    .toUpperCase()
    .replace(LEADING_LABEL, '');
}

/** Verifies the ISO 13616 mod-97 check digits of an IBAN in upper case without spaces. */
function isValidIban(iban: string): boolean {
  if (!/^[A-Z]{2}\d{2}[A-Z\d]{11,30}$/.test(iban)) {
    return false;
  }
  // The check digits miss one in 97 words pasted after the number.
  if (iban.startsWith('TR') && iban.length !== TURKISH_IBAN_LENGTH) {
    return false;
  }
  const digits = (iban.slice(4) + iban.slice(0, 4)).replace(/[A-Z]/g, letter =>
    String(parseInt(letter, 36)),
  );
  return BigInt(digits) % BigInt(97) === BigInt(1);
}

/** Blank text becomes null. */
export const optionalIbanSchema = z
  .string()
  .transform(text => normalizeIban(text) || null)
  .refine(iban => iban === null || isValidIban(iban), 'invalid_iban')
  .nullish();

export function formatIban(iban: string): string {
  return iban.replace(/(.{4})(?=.)/g, '$1 ');
}
