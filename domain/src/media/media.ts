import { z } from 'zod';

/** PDF readers accept the signature anywhere in the first 1,024 bytes. */
export const PDF_HEADER_BYTE_COUNT = 1024;

export function hasPdfSignature(fileBytes: Uint8Array): boolean {
  const header = String.fromCharCode(
    ...fileBytes.subarray(0, PDF_HEADER_BYTE_COUNT),
  );
  // A signature after a NUL byte belongs to another format, such as a ZIP archive that holds a PDF.
  return header.split('\0')[0].includes('%PDF-');
}

export const uploadResponseSchema = z.object({ key: z.uuid() });

export const mediaQuerySchema = z.object({
  size: z.enum(['original', 'thumbnail']).default('original'),
});
export type MediaSize = z.output<typeof mediaQuerySchema>['size'];
