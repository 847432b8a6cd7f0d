import { ZxcvbnFactory } from '@zxcvbn-ts/core';
import { adjacencyGraphs, dictionary } from '@zxcvbn-ts/language-common';

import { createValidationError, type User } from '@kulis/domain';

/** zxcvbn's score for a password that is not among an attacker's first million guesses. */
const MIN_SCORE = 2;

const estimator = new ZxcvbnFactory({
  dictionary: {
    ...dictionary,
    // The app's name and the Turkish for "password", which the published list lacks.
    local: ['kulis', 'şifre', 'sifre', 'parola'],
  },
  graphs: adjacencyGraphs,
  // The estimate runs on the event loop, and its cost grows quickly with the length.
  maxLength: 32,
});

/** Rejects listed passwords and their simple variants, repeats, sequences, dates and the user's own name. */
export function assertUncommonPassword(newPassword: string, user: User): void {
  const ownNames = [user.username, ...user.displayName.split(' ')];
  if (estimator.check(newPassword, ownNames).score < MIN_SCORE) {
    throw createValidationError({ newPassword: 'password_too_common' });
  }
}
