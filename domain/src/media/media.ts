import { z } from 'zod';

import { idSchema, occurredAtSchema } from '../common/fields';

/** PDF readers accept the signature anywhere in the first 1,024 bytes. */
export const PDF_HEADER_BYTE_COUNT = 1024;

/** Formats that can hold an uncompressed PDF, or its signature, near their start. */
const CONTAINER_SIGNATURES = [
  { format: 'ZIP', offset: 0, bytes: 'PK\x03\x04' },
  { format: 'RAR', offset: 0, bytes: 'Rar!' },
  { format: '7z', offset: 0, bytes: '7z\xbc\xaf' },
  { format: 'gzip', offset: 0, bytes: '\x1f\x8b' },
  { format: 'tar', offset: 257, bytes: 'ustar' },
  { format: 'Office 97', offset: 0, bytes: '\xd0\xcf\x11\xe0' },
  { format: 'JPEG', offset: 0, bytes: '\xff\xd8\xff' },
  { format: 'PNG', offset: 0, bytes: '\x89PNG' },
  { format: 'WebP', offset: 0, bytes: 'RIFF' },
];

export function hasPdfSignature(fileBytes: Uint8Array): boolean {
  const header = String.fromCharCode(
    ...fileBytes.subarray(0, PDF_HEADER_BYTE_COUNT),
  );
  const isContainer = CONTAINER_SIGNATURES.some(({ offset, bytes }) =>
    header.startsWith(bytes, offset),
  );
  return header.includes('%PDF-') && !isContainer;
}

const photoSourceSchema = z.enum(['camera', 'gallery']);
export type PhotoSource = z.output<typeof photoSourceSchema>;

export const uploadQuerySchema = z.object({
  takenAt: occurredAtSchema,
  source: photoSourceSchema.optional(),
});
export type UploadQuery = z.output<typeof uploadQuerySchema>;

export const uploadResponseSchema = z.object({ key: z.uuid() });

export const mediaQuerySchema = z.object({
  size: z.enum(['original', 'thumbnail']).default('original'),
});
export type MediaSize = z.output<typeof mediaQuerySchema>['size'];

export const MAX_PHOTO_DETAILS_COUNT = 100;

export const photoDetailsQuerySchema = z.object({
  keys: z
    .string()
    .transform(text => text.split(','))
    .pipe(z.array(idSchema).max(MAX_PHOTO_DETAILS_COUNT)),
});

export const photoDetailsSchema = z.object({
  key: z.uuid(),
  authorName: z.string(),
  /** When the photo was taken or chosen from the gallery. The time of the upload if that was not stated. */
  takenAt: z.iso.datetime(),
  source: photoSourceSchema.nullable(),
});
export type PhotoDetails = z.output<typeof photoDetailsSchema>;
