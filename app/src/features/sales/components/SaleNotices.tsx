import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@kulis/app/src/components';
import { UnsavedReturnNotice } from '@kulis/app/src/features/returns/components/UnsavedReturnNotice';
import { UnpricedLineNotice } from '@kulis/app/src/features/saleLines/components/LineNotices';
import { useAppNavigation } from '@kulis/app/src/navigation/routeParams';
import type { PendingWrite } from '@kulis/app/src/sync/pendingWrite';

import type { SaleActions } from '../hooks/useSaleActions';
import { listMenuActions, type SaleActionContext } from '../saleActions';

interface SaleNoticesProps extends Pick<SaleActions, 'runAction'> {
  context: SaleActionContext;
  writes: PendingWrite[];
}

export function SaleNotices({
  context,
  writes,
  runAction,
}: SaleNoticesProps): ReactElement {
  const { sale, isManager, photoDraftCount } = context;
  const { t } = useTranslation('saleDetail');
  const navigation = useAppNavigation();
  const failedWriteCount = writes.filter(write => write.failure).length;
  // Approval locks the lines, so the remaining photo drafts move to a follow-up.
  const canAddItems = listMenuActions(context).includes('addItems');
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
          actionLabel={t(canAddItems ? 'actions.addItems' : 'photoDrafts.name')}
          onPress={() => runAction(canAddItems ? 'addItems' : 'photoSale')}
        />
      )}
      <UnpricedLineNotice sale={sale} />
      <UnsavedReturnNotice saleId={sale.id} />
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
