import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type IconName,
  IconTile,
  ListRow,
  Photo,
} from '@kulis/app/src/components';
import { useUserServices } from '@kulis/app/src/services/contexts';
import type { UserServices } from '@kulis/app/src/services/userServices';
import type { Operation } from '@kulis/app/src/sync/operations';
import type { PendingWrite } from '@kulis/app/src/sync/pendingWrite';

import { getLastKnownSale } from '../deletedSales';

export const THUMBNAIL_SIZE = 44;

interface WriteRowProps {
  write: PendingWrite;
  trailing?: ReactNode;
  children?: ReactNode;
}

/** Names a write in the user's words: what it is about, what was done, and in which sale. */
export function WriteRow({
  write: { operation, subject },
  trailing,
  children,
}: WriteRowProps): ReactElement {
  const { t } = useTranslation('syncStatus');
  const projectName = findProjectName(useUserServices(), operation);
  const photoKey = findPhotoKey(operation);
  const [title, ...details] = new Set(
    [subject, t(`operations.${operation.type}`), projectName].filter(Boolean),
  );
  return (
    <ListRow
      title={title}
      subtitle={details.join(' · ')}
      trailing={trailing}
      leading={
        photoKey ? (
          <Photo photoKey={photoKey} size={THUMBNAIL_SIZE} />
        ) : (
          <IconTile
            name={getIconName(operation)}
            tone="neutral"
            size={THUMBNAIL_SIZE}
          />
        )
      }
    >
      {children}
    </ListRow>
  );
}

function findProjectName(
  { queryClient, writeQueue }: UserServices,
  operation: Operation,
): string {
  if (!('saleId' in operation)) {
    return '';
  }
  return (
    getLastKnownSale(queryClient, operation.saleId)?.projectName ??
    writeQueue.getWrites().find(write => write.entityId === operation.saleId)
      ?.subject ??
    ''
  );
}

function findPhotoKey(operation: Operation): string | null | undefined {
  if (operation.type === 'uploadPhoto') {
    return operation.mediaKey;
  }
  return 'body' in operation && 'photoKey' in operation.body
    ? operation.body.photoKey
    : null;
}

function getIconName(operation: Operation): IconName {
  if ('invoiceId' in operation || 'mediaKey' in operation) {
    return 'file-document-outline';
  }
  if ('saleId' in operation) {
    return operation.type === 'saveReturnCheck'
      ? 'clipboard-check-outline'
      : 'hanger';
  }
  if ('purchaseId' in operation) {
    return 'package-variant';
  }
  if ('expenseId' in operation) {
    return 'cash';
  }
  return 'warehouseId' in operation ? 'warehouse' : 'domain';
}
