import { z } from 'zod';

import { nameSchema } from '../common/fields';
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '../common/limits';

const userSchema = z.object({
  id: z.uuid(),
  username: z.string(),
  displayName: z.string(),
  isManager: z.boolean(),
  active: z.boolean(),
  mustChangePassword: z.boolean(),
});
export type User = z.output<typeof userSchema>;

/** Every response to an authenticated request has this header, with the value "manager" or "staff". */
export const ROLE_HEADER = 'kulis-role';

export const sessionSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  user: userSchema,
});
export type Session = z.output<typeof sessionSchema>;

const passwordSchema = z
  .string('required')
  .normalize('NFC')
  .min(1)
  .max(MAX_PASSWORD_LENGTH, 'password_too_long');

export const loginInputSchema = z.object({
  username: nameSchema,
  password: passwordSchema,
});
export type LoginInput = z.output<typeof loginInputSchema>;

export const passwordChangeInputSchema = z
  .object({
    currentPassword: passwordSchema,
    newPassword: passwordSchema.min(MIN_PASSWORD_LENGTH, 'password_too_short'),
  })
  .refine(input => input.newPassword !== input.currentPassword, {
    path: ['newPassword'],
    error: 'password_unchanged',
  });
export type PasswordChangeInput = z.output<typeof passwordChangeInputSchema>;

export const refreshTokenInputSchema = z.object({
  refreshToken: z.string('required').min(1),
});
