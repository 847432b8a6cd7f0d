import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@kulis/app/src/components';
import { useAppNavigation } from '@kulis/app/src/navigation/routeParams';
import type { PendingWrite } from '@kulis/app/src/sync/pendingWrite';

import type { SaleActionContext } from '../saleActions';

interface SaleNoticesProps extends SaleActionContext {
  writes: PendingWrite[];
}

export function SaleNotices({
  sale,
  isManager,
  photoDraftCount,
  writes,
}: SaleNoticesProps): ReactElement {
  const { t } = useTranslation('saleDetail');
  const navigation = useAppNavigation();
  const failedWriteCount = writes.filter(write => write.failure).length;
  return (
    <>
      {failedWriteCount > 0 && (
        <Notice
          tone="red"
          icon="cloud-alert-outline"
          message={t('failedWrites.count', { count: failedWriteCount })}
          actionLabel={t('failedWrites.review')}
          onPress={() => navigation.navigate('PendingChanges')}
        />
      )}
      {photoDraftCount > 0 && (
        <Notice
          tone="amber"
          icon="image-edit-outline"
          message={t('photoDrafts.count', { count: photoDraftCount })}
          actionLabel={t('photoDrafts.name')}
          onPress={() => navigation.navigate('PhotoSale', { saleId: sale.id })}
        />
      )}
      {sale.status === 'QuoteSent' && !isManager && (
        <Notice
          tone="blue"
          icon="information-outline"
          message={t('awaitingApproval')}
        />
      )}
    </>
  );
}
