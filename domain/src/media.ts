import { z } from 'zod';

/** PDF readers accept the signature anywhere in the first 1,024 bytes. */
export const PDF_HEADER_BYTE_COUNT = 1024;

export function hasPdfSignature(fileBytes: Uint8Array): boolean {
  return String.fromCharCode(
    ...fileBytes.subarray(0, PDF_HEADER_BYTE_COUNT),
  ).includes('%PDF-');
}

export const uploadResponseSchema = z.object({ key: z.uuid() });

export const mediaQuerySchema = z.object({
  size: z.enum(['original', 'thumbnail']).default('original'),
});
export type MediaSize = z.output<typeof mediaQuerySchema>['size'];
