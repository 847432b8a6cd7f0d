import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { canEditLines } from '@kulis/domain';
import { Notice } from '@kulis/app/src/components';
import type { LocalSale } from '@kulis/app/src/features/sales/localSale';
import { usePhotoDrafts } from '@kulis/app/src/features/sales/photoDrafts';
import { getCachedSale } from '@kulis/app/src/features/sales/saleCache';
import { useAppNavigation } from '@kulis/app/src/navigation/routeParams';
import { useUserServices } from '@kulis/app/src/services/contexts';

/** Leads to Photo sale or, once the lines are locked, to Pending changes, which moves the photos to a new Draft. */
export function PhotoDraftNotice({
  sale,
}: {
  sale: LocalSale;
}): ReactElement | null {
  const { t } = useTranslation(['saleDetail', 'photoSale']);
  const navigation = useAppNavigation();
  const count = usePhotoDrafts(sale.id).length;
  const serverSale = getCachedSale(useUserServices().queryClient, sale.id);
  if (count === 0) {
    return null;
  }
  const noticeProps = {
    tone: 'amber',
    icon: 'image-edit-outline',
    message: t('photoDrafts.count', { count }),
  } as const;
  if (canEditLines(sale.status)) {
    return (
      <Notice
        {...noticeProps}
        actionLabel={t('photoDrafts.name')}
        onPress={() => navigation.navigate('PhotoSale', { saleId: sale.id })}
      />
    );
  }
  if (serverSale && !canEditLines(serverSale.status)) {
    return (
      <Notice
        {...noticeProps}
        actionLabel={t('photoSale:reviewPhotos')}
        onPress={() => navigation.navigate('PendingChanges')}
      />
    );
  }
  // The approval or cancellation is still queued, and its rejection would unlock the lines again.
  return (
    <Notice {...noticeProps} message={t('photoSale:movableLater', { count })} />
  );
}
