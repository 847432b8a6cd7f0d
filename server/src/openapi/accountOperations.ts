import {
  backupStatusSchema,
  loginInputSchema,
  passwordChangeInputSchema,
  refreshTokenInputSchema,
  sessionSchema,
} from '@kulis/domain';

import type { Operation } from './operation';

export const ACCOUNT_OPERATIONS: Operation[] = [
  {
    method: 'get',
    path: '/health',
    summary: 'Check that the server reaches its database and can store media',
    access: 'public',
    status: 204,
  },
  {
    method: 'get',
    path: '/backup-status',
    summary: 'Get the time of the last good backup',
    access: 'manager',
    status: 200,
    response: backupStatusSchema,
  },
  {
    method: 'post',
    path: '/auth/login',
    summary: 'Sign in',
    access: 'public',
    body: loginInputSchema,
    status: 200,
    response: sessionSchema,
  },
  {
    method: 'post',
    path: '/auth/refresh',
    summary: 'Exchange a refresh token for new tokens',
    access: 'public',
    body: refreshTokenInputSchema,
    status: 200,
    response: sessionSchema,
  },
  {
    method: 'post',
    path: '/auth/change-password',
    summary:
      'Replace the password, temporary or not, and end all other sessions',
    body: passwordChangeInputSchema,
    status: 200,
    response: sessionSchema,
  },
  {
    method: 'post',
    path: '/auth/logout',
    summary: 'End the session of a refresh token',
    body: refreshTokenInputSchema,
    status: 204,
  },
];
