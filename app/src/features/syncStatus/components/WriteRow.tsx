import type { ReactElement, ReactNode } from 'react';

import { IconTile, ListRow, Photo } from '@kulis/app/src/components';
import { useUserServices } from '@kulis/app/src/services/contexts';
import type { PendingWrite } from '@kulis/app/src/sync/pendingWrite';
import { getWrittenValues } from '@kulis/app/src/sync/useFailedWrite';

import { useWriteDescription } from '../hooks/useWriteDescription';
import { findProjectName } from '../projectName';

export const THUMBNAIL_SIZE = 44;

interface WriteRowProps {
  write: PendingWrite;
  trailing?: ReactNode;
  children?: ReactNode;
}

/** Names a write in the user's words: what it is about, what was done, and in which sale. */
export function WriteRow({
  write,
  trailing,
  children,
}: WriteRowProps): ReactElement {
  const { label, icon } = useWriteDescription()(write);
  const projectName = findProjectName(useUserServices(), write.partitionKey);
  const photoKey = findPhotoKey(write);
  const [title = label, ...details] = new Set(
    [write.subject, label, projectName].filter(Boolean),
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
          <IconTile name={icon} tone="neutral" size={THUMBNAIL_SIZE} />
        )
      }
    >
      {children}
    </ListRow>
  );
}

function findPhotoKey(write: PendingWrite): string | undefined {
  if (write.operation.type === 'addSaleNote') {
    return write.operation.body.photoKeys?.[0];
  }
  return write.operation.type === 'uploadPhoto'
    ? write.id
    : getWrittenValues(write).values.photoKey?.toString();
}
