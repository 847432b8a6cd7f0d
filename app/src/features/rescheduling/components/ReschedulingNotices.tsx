import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { canPostpone, getAgreedAmount } from '@kulis/domain';
import { Notice } from '@kulis/app/src/components';
import type { LocalLinkedSale } from '@kulis/app/src/features/sales/linkedSales';
import type { LocalSale } from '@kulis/app/src/features/sales/localSale';
import { useToday } from '@kulis/app/src/hooks/useToday';
import { useFormatters } from '@kulis/app/src/i18n/useFormatters';
import { useAppNavigation } from '@kulis/app/src/navigation/routeParams';
import { useCurrentUser } from '@kulis/app/src/services/contexts';

export function ExtensionRequestNotice({
  rentalId,
  request,
}: {
  rentalId: string;
  request: LocalLinkedSale;
}): ReactElement {
  const { t } = useTranslation('rescheduling');
  const navigation = useAppNavigation();
  const { formatMoney } = useFormatters();
  return (
    <Notice
      tone="amber"
      icon="calendar-plus"
      message={t('extension.requested', {
        amount: formatMoney(getAgreedAmount(request)),
      })}
      actionLabel={t('extension.review')}
      onPress={() =>
        navigation.navigate('ExtensionForm', {
          saleId: rentalId,
          requestId: request.id,
        })
      }
    />
  );
}

/** Moving the delivery date in the sale form leaves a dispatched sale out. */
export function PostponementNotice({
  sale,
}: {
  sale: LocalSale;
}): ReactElement | null {
  const { t } = useTranslation('rescheduling');
  const navigation = useAppNavigation();
  const { formatDate } = useFormatters();
  const { isManager } = useCurrentUser();
  const today = useToday();
  if (!isManager || !canPostpone(sale) || sale.deliveryDate <= today) {
    return null;
  }
  return (
    <Notice
      tone="blue"
      icon="calendar-arrow-right"
      message={t('postponement.suggestion', {
        date: formatDate(sale.deliveryDate),
      })}
      actionLabel={t('postponement.title')}
      onPress={() =>
        navigation.navigate('PostponementForm', { saleId: sale.id })
      }
    />
  );
}
