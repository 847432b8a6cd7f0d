import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getStaleOffer, needsQuoteResending } from '@kulis/domain';
import { Notice } from '@kulis/app/src/components';
import { OverbookingNotice } from '@kulis/app/src/features/items/components/OverbookingNotice';
import { PostponementNotice } from '@kulis/app/src/features/rescheduling/components/ReschedulingNotices';
import { SaleOverchargeNotice } from '@kulis/app/src/features/returns/components/OverchargeNotices';
import { UnsavedReturnNotice } from '@kulis/app/src/features/returns/components/UnsavedReturnNotice';
import { LineDraftNotice } from '@kulis/app/src/features/saleLines/components/LineDraftNotice';
import { UnpricedLineNotice } from '@kulis/app/src/features/saleLines/components/LineNotices';
import { PhotoDraftNotice } from '@kulis/app/src/features/saleLines/components/PhotoDraftNotice';
import { DepositReturnSection } from '@kulis/app/src/features/salePricing/components/DepositReturnSection';
import { StaleOfferNotice } from '@kulis/app/src/features/salePricing/components/StaleOfferNotice';
import { FailedWritesNotice } from '@kulis/app/src/features/sales/components/FailedWritesNotice';
import type { LocalSale } from '@kulis/app/src/features/sales/localSale';
import { useAppNavigation } from '@kulis/app/src/navigation/routeParams';
import { useCurrentUser } from '@kulis/app/src/services/contexts';
import type { PendingWrite } from '@kulis/app/src/sync/pendingWrite';

import { FollowUpNotices } from './FollowUpNotices';

interface SaleNoticesProps {
  sale: LocalSale;
  writes: PendingWrite[];
}

export function SaleNotices({ sale, writes }: SaleNoticesProps): ReactElement {
  const { t } = useTranslation('saleDetail');
  const navigation = useAppNavigation();
  const { isManager } = useCurrentUser();
  return (
    <>
      <FailedWritesNotice writes={writes} />
      <StaleOfferNotice
        sale={sale}
        onPress={() => navigation.navigate('PricingForm', { saleId: sale.id })}
      />
      {needsQuoteResending(sale) && !getStaleOffer(sale) && (
        <Notice
          tone="amber"
          icon="email-alert-outline"
          message={t('quoteOutdated')}
        />
      )}
      <FollowUpNotices sale={sale} />
      <PostponementNotice sale={sale} />
      <SaleOverchargeNotice sale={sale} />
      <OverbookingNotice sale={sale} />
      <PhotoDraftNotice sale={sale} />
      <LineDraftNotice sale={sale} />
      <UnpricedLineNotice sale={sale} />
      <UnsavedReturnNotice saleId={sale.id} />
      {sale.status === 'QuoteSent' && !isManager && (
        <Notice
          tone="blue"
          icon="information-outline"
          message={t('awaitingApproval')}
        />
      )}
      <DepositReturnSection sale={sale} />
    </>
  );
}
