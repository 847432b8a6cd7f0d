import { z } from 'zod';

import {
  idSchema,
  occurredAtSchema,
  optionalNoteSchema,
} from '../common/fields';

export const MAX_PHOTOS_PER_NOTE = 20;

export const saleNoteSchema = z.object({
  id: z.uuid(),
  text: z.string().nullable(),
  photoKeys: z.array(z.uuid()),
  authorId: z.uuid(),
  authorName: z.string(),
  createdAt: z.iso.datetime(),
});
export type SaleNote = z.output<typeof saleNoteSchema>;

export const saleNoteInputSchema = z
  .object({
    id: idSchema.optional(),
    occurredAt: occurredAtSchema,
    text: optionalNoteSchema,
    photoKeys: z
      .array(idSchema)
      .max(MAX_PHOTOS_PER_NOTE)
      .overwrite(keys => [...new Set(keys)])
      .optional(),
  })
  .refine(note => note.text || note.photoKeys?.length, {
    path: ['text'],
    error: 'required',
  });
export type SaleNoteInput = z.output<typeof saleNoteInputSchema>;
