import type { IconName } from '@kulis/app/src/components';
import { useLabel } from '@kulis/app/src/i18n/useLabel';
import { useUserServices } from '@kulis/app/src/services/contexts';
import {
  isUploadOperation,
  type PendingWrite,
} from '@kulis/app/src/sync/pendingWrite';
import { getWriteHandler } from '@kulis/app/src/sync/writeHandler';

export function useWriteDescription(): (write: PendingWrite) => {
  label: string;
  icon: IconName;
} {
  const { writeHandlers } = useUserServices();
  const getLabel = useLabel();
  return ({ operation }) => {
    if (isUploadOperation(operation)) {
      return {
        label: getLabel(`syncStatus:${operation.type}`),
        icon: 'file-document-outline',
      };
    }
    const { labelKey, icon } = getWriteHandler(writeHandlers, operation);
    return { label: getLabel(labelKey), icon };
  };
}
