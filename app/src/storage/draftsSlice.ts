import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { sessionEnded } from '../store/sessionSlice';
import { userDataLoaded } from '../store/userData';
import { writesChanged } from '../sync/writeQueueSlice';

/** Unsaved input: the values of a form, a return check in progress, or a photo without a name. */
export interface Draft<Value = unknown> {
  value: Value;
  /** The photos and PDFs that must stay on the phone while the draft exists. */
  mediaKeys: string[];
  /** The record that a form's changes were made to, where saving detects conflicts. */
  baseRecord?: object | null;
}

/** New drafts by draft key. null deletes the draft. */
export type DraftChanges = Record<string, Draft | null>;

/** The draft of the form that edits a failed write. */
export function getFailedWriteDraftKey(writeId: string): string {
  return `failedWrite/${writeId}`;
}

const initialState: Record<string, Draft> = {};

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftsChanged(drafts, { payload }: PayloadAction<DraftChanges>) {
      applyDraftChanges(drafts, payload);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(writesChanged, (drafts, { payload }) =>
        applyDraftChanges(drafts, payload.drafts ?? {}),
      )
      .addCase(userDataLoaded, (_drafts, { payload }) => payload.drafts)
      .addCase(sessionEnded, () => initialState),
});

export const { draftsChanged } = draftsSlice.actions;

function applyDraftChanges(
  drafts: Record<string, Draft>,
  changes: DraftChanges,
): void {
  for (const [draftKey, draft] of Object.entries(changes)) {
    if (draft) {
      drafts[draftKey] = draft;
    } else {
      delete drafts[draftKey];
    }
  }
}
