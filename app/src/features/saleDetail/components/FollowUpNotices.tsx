import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  canEditLines,
  getAgreedAmount,
  isExtensionRequest,
  type Money,
} from '@kulis/domain';
import { Notice } from '@kulis/app/src/components';
import { ExtensionRequestNotice } from '@kulis/app/src/features/rescheduling/components/ReschedulingNotices';
import { useLinkedSales } from '@kulis/app/src/features/sales/hooks/useLinkedSales';
import { useSale } from '@kulis/app/src/features/sales/hooks/useSale';
import type { LocalLinkedSale } from '@kulis/app/src/features/sales/linkedSales';
import type { LocalSale } from '@kulis/app/src/features/sales/localSale';
import { useFormatters } from '@kulis/app/src/i18n/useFormatters';
import { useAppNavigation } from '@kulis/app/src/navigation/routeParams';

import { useDirectApproval } from '../hooks/useDirectApproval';
import { useSaleActionContext } from '../hooks/useSaleActionContext';
import { getDirectApprovalAction } from '../saleActions';

/** Flags the sale's added items and extensions until they are approved. */
export function FollowUpNotices({ sale }: { sale: LocalSale }): ReactElement {
  const { followUpSales } = useLinkedSales(sale);
  const addedSales = followUpSales.filter(
    ({ followUpKind, status }) =>
      followUpKind === 'AddItems' && canEditLines(status),
  );
  return (
    <>
      {addedSales.map(link => (
        <AddedSaleLoader key={link.id} link={link} />
      ))}
      {followUpSales.filter(isExtensionRequest).map(request => (
        <ExtensionRequestNotice
          key={request.id}
          rentalId={sale.id}
          request={request}
        />
      ))}
    </>
  );
}

function AddedSaleLoader({ link }: { link: LocalLinkedSale }): ReactElement {
  const { sale } = useSale(link.id);
  return sale ? (
    <LoadedAddedSaleNotice sale={sale} />
  ) : (
    <AddedSaleNotice saleId={link.id} amount={getAgreedAmount(link)} />
  );
}

function LoadedAddedSaleNotice({ sale }: { sale: LocalSale }): ReactElement {
  const { t } = useTranslation('saleDetail');
  const action = getDirectApprovalAction(useSaleActionContext(sale));
  const approveSale = useDirectApproval(sale);
  return (
    <AddedSaleNotice
      saleId={sale.id}
      amount={getAgreedAmount(sale)}
      {...(action && {
        actionLabel: t(`actions.${action}`),
        onPress: () => approveSale(action),
      })}
    />
  );
}

interface AddedSaleNoticeProps {
  saleId: string;
  amount: Money;
  /** By default the notice opens the sale. */
  actionLabel?: string;
  onPress?(): void;
}

function AddedSaleNotice({
  saleId,
  amount,
  ...actionProps
}: AddedSaleNoticeProps): ReactElement {
  const { t } = useTranslation('saleDetail');
  const navigation = useAppNavigation();
  const { formatMoney } = useFormatters();
  return (
    <Notice
      tone="amber"
      icon="playlist-plus"
      message={t('addedItems.unapproved', { amount: formatMoney(amount) })}
      actionLabel={t('addedItems.open')}
      onPress={() => navigation.push('SaleDetail', { saleId })}
      {...actionProps}
    />
  );
}
