import { useState } from 'react';

import type { LocalSale } from '@kulis/app/src/features/sales/localSale';
import {
  buildPhotoDraftUpserts,
  type PhotoDraft,
} from '@kulis/app/src/features/sales/photoDrafts';
import { useAlerts } from '@kulis/app/src/hooks/useAlerts';
import { useUserServices } from '@kulis/app/src/services/contexts';

interface CurrentGroup {
  /** The group of the next photos. It starts as that of the last photo or line. */
  currentGroupName: string | null;
  /** Also moves photoDraft to the group. */
  selectGroup(groupName: string | null, photoDraft?: PhotoDraft): void;
}

export function useCurrentGroup(
  sale: LocalSale,
  photoDrafts: PhotoDraft[],
): CurrentGroup {
  const { draftStore } = useUserServices();
  const { showError } = useAlerts();
  const [currentGroupName, setCurrentGroupName] = useState(
    (photoDrafts.at(-1) ?? sale.lines.at(-1))?.groupName ?? null,
  );

  function selectGroup(
    groupName: string | null,
    photoDraft?: PhotoDraft,
  ): void {
    setCurrentGroupName(groupName);
    if (photoDraft) {
      draftStore
        .changeDrafts(buildPhotoDraftUpserts([{ ...photoDraft, groupName }]))
        .catch(showError);
    }
  }

  return { currentGroupName, selectGroup };
}
