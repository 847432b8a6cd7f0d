import { z } from 'zod';

/** The documentation of one route. */
export interface Operation {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** Every {parameter} is a UUID. */
  path: string;
  summary: string;
  /** Defaults to staff, which includes managers. */
  access?: 'public' | 'staff' | 'manager';
  query?: z.ZodObject;
  body?: z.ZodType;
  multipartBody?: z.ZodType;
  status: 200 | 201 | 204;
  response?: z.ZodType;
  /** The possible content types of a response that is a file. */
  fileTypes?: string[];
}

export function createPageSchema(itemSchema: z.ZodType): z.ZodType {
  return z.object({
    items: z.array(itemSchema),
    nextCursor: z.string().nullable(),
  });
}
