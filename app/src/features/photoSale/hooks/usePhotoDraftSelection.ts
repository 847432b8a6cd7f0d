import { useRef, useState } from 'react';

import type { PhotoOrigin } from '@kulis/app/src/camera/photoOrigin';
import type { LocalSale } from '@kulis/app/src/features/sales/localSale';
import {
  buildPhotoDraftUpserts,
  type PhotoDraft,
  usePhotoDrafts,
} from '@kulis/app/src/features/sales/photoDrafts';
import { useUserServices } from '@kulis/app/src/services/contexts';

interface PhotoDraftSelection {
  photoDrafts: PhotoDraft[];
  /** When the selected draft is deleted, the one after it is selected; after the last one, the first. */
  selectedIndex: number;
  selectDraft(photoDraft: PhotoDraft): void;
  /** Persists a draft together with its upload. A photo from the camera is also selected. */
  createDraft(
    temporaryUri: string,
    origin: PhotoOrigin,
    groupName: string | null,
  ): Promise<void>;
}

export function usePhotoDraftSelection(sale: LocalSale): PhotoDraftSelection {
  const { localMedia } = useUserServices();
  const photoDrafts = usePhotoDrafts(sale.id);
  const [selectedDraft, selectDraft] = useState<PhotoDraft>();
  // A ref, because captures overlap.
  const latestAddedAtMs = useRef(0);

  async function createDraft(
    temporaryUri: string,
    { source, addedAtMs }: PhotoOrigin,
    groupName: string | null,
  ): Promise<void> {
    latestAddedAtMs.current = Math.max(latestAddedAtMs.current, addedAtMs);
    const fields = { saleId: sale.id, sequenceNumber: addedAtMs, groupName };
    const photoKey = await localMedia.importPhoto(temporaryUri, {
      source,
      subject: sale.projectName,
      createDrafts: newKey =>
        buildPhotoDraftUpserts([{ ...fields, photoKey: newKey }]),
    });
    if (source === 'camera' && addedAtMs === latestAddedAtMs.current) {
      selectDraft({ ...fields, photoKey });
    }
  }

  return {
    photoDrafts,
    selectedIndex: findSelectedIndex(photoDrafts, selectedDraft),
    selectDraft,
    createDraft,
  };
}

function findSelectedIndex(
  photoDrafts: PhotoDraft[],
  selectedDraft: PhotoDraft | undefined,
): number {
  const index = photoDrafts.findIndex(
    ({ sequenceNumber }) =>
      sequenceNumber >= (selectedDraft?.sequenceNumber ?? 0),
  );
  return Math.max(index, 0);
}
