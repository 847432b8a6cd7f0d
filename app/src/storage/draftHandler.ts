import type { QueryClient } from '@tanstack/react-query';

import type { LabelKey } from '../i18n/useLabel';
import type { ModalRoute } from '../navigation/modalRoutes';
import { groupItems } from '../utils/collections';
import type { Draft } from './draftsSlice';

export interface DraftDescription {
  labelKey: LabelKey;
  /** Where the user finishes the work. Drafts with one route are listed as one entry. */
  route: ModalRoute;
  /** The record that the draft belongs to. It stays in the cache. */
  partitionKey?: string;
  /** What the draft is about in the user's words. */
  subject?: string;
  /** The keys of other drafts that are discarded with this one. */
  partKeys?: string[];
}

/**
 * A draft key is "<kind>/<keyParts…>", and each kind has a handler. It returns null for a draft that is only a
 * part of another draft or of a failed write.
 */
export type DraftHandlers = Record<
  string,
  (
    keyParts: string[],
    draft: Draft,
    queryClient: QueryClient,
  ) => DraftDescription | null
>;

export interface DescribedDraft extends DraftDescription {
  draftKey: string;
  mediaKeys: string[];
}

export function describeDrafts(
  {
    draftHandlers,
    queryClient,
  }: { draftHandlers: DraftHandlers; queryClient: QueryClient },
  drafts: Record<string, Draft>,
): DescribedDraft[] {
  return Object.entries(drafts).flatMap(([draftKey, draft]) => {
    const [kind, ...keyParts] = draftKey.split('/');
    const description = draftHandlers[kind]?.(keyParts, draft, queryClient);
    return description
      ? { ...description, draftKey, mediaKeys: draft.mediaKeys }
      : [];
  });
}

/** Returns the fields of a form's draft: the changed ones over those of the edited record. */
export function getDraftFields<Values>({
  baseRecord,
  value,
}: Draft): Partial<Values> {
  return { ...(baseRecord as object), ...(value as object) };
}

/** A form's key has "new" in place of the id of a record that it creates. */
export function parseRecordId(keyPart: string): string | undefined {
  return keyPart === 'new' ? undefined : keyPart;
}

/** The drafts that one screen finishes. */
export interface DraftGroup extends DraftDescription {
  id: string;
  drafts: DescribedDraft[];
}

export function groupDrafts(drafts: DescribedDraft[]): DraftGroup[] {
  const groups = groupItems(drafts, draft => JSON.stringify(draft.route));
  return [...groups].map(([id, groupedDrafts]) => ({
    ...groupedDrafts[0],
    id,
    drafts: groupedDrafts,
  }));
}
