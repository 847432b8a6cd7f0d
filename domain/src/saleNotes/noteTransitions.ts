import type { User } from '../accounts/accounts';
import { RequestError } from '../common/requestError';
import type { SaleDetail } from '../sales/sales';
import type { WriteOrigin } from '../sales/saleTransitions';
import { getStepTime } from '../sales/stepTime';
import type { SaleNote, SaleNoteInput } from './saleNotes';

export function createSaleNote(
  id: string,
  { text = null, photoKeys = [], occurredAt }: SaleNoteInput,
  { user, now }: WriteOrigin,
): SaleNote {
  return {
    id,
    text,
    photoKeys,
    authorId: user.id,
    authorName: user.displayName,
    createdAt: getStepTime({}, occurredAt, now),
  };
}

export function canDeleteNote(user: User, note: SaleNote): boolean {
  return user.isManager || user.id === note.authorId;
}

/** Returns sale itself when the note is already deleted. */
export function applyNoteDeletion<Sale extends Pick<SaleDetail, 'notes'>>(
  sale: Sale,
  noteId: string,
  { user }: WriteOrigin,
): Sale {
  const note = sale.notes?.find(({ id }) => id === noteId);
  if (!note) {
    return sale;
  }
  if (!canDeleteNote(user, note)) {
    throw new RequestError(
      'manager_required',
      `Only its author or a manager can delete note ${noteId}`,
    );
  }
  return { ...sale, notes: sale.notes?.filter(other => other !== note) };
}
