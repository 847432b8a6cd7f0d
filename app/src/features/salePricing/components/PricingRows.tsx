import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  canEditLines,
  canHaveDeposit,
  isApprovedStatus,
  type SaleState,
  ZERO_MONEY,
} from '@kulis/domain';
import { ListRow, Separator } from '@kulis/app/src/components';
import { useFormatters } from '@kulis/app/src/i18n/useFormatters';
import { useAppNavigation } from '@kulis/app/src/navigation/routeParams';
import { useCurrentUser } from '@kulis/app/src/services/contexts';

import { QuoteAmountRows } from './QuoteAmountRows';

/** A sale's totals and deposit. A row opens the form that changes it. */
export function PricingRows({ sale }: { sale: SaleState }): ReactElement {
  const { t } = useTranslation('salePricing');
  const { formatMoney } = useFormatters();
  const navigation = useAppNavigation();
  const { isManager } = useCurrentUser();
  const additionLabelKey = getAdditionLabelKey(sale);
  const params = { saleId: sale.id };
  const openPricingForm = (): void =>
    navigation.navigate('PricingForm', params);
  const openCorrectionForm =
    isManager && isApprovedStatus(sale.status)
      ? (): void => navigation.navigate('ApprovalForm', params)
      : undefined;

  return (
    <>
      <QuoteAmountRows
        sale={sale}
        onPressAgreedAmount={
          canEditLines(sale.status) ? openPricingForm : openCorrectionForm
        }
      />
      {sale.depositAmount ? (
        <>
          <Separator />
          <ListRow
            title={t('deposit')}
            value={formatMoney(sale.depositAmount)}
            onPress={openPricingForm}
          />
        </>
      ) : null}
      {additionLabelKey && (
        <>
          <Separator />
          <ListRow
            titleColor="accent"
            title={t(additionLabelKey)}
            onPress={openPricingForm}
          />
        </>
      )}
    </>
  );
}

/** After approval, FooterLinks offers the deposit. */
function getAdditionLabelKey(
  sale: SaleState,
): 'addBoth' | 'addDiscount' | 'addDeposit' | null {
  if (sale.quoteTotal === ZERO_MONEY || !canEditLines(sale.status)) {
    return null;
  }
  const canAddDeposit = canHaveDeposit(sale) && !sale.depositAmount;
  if (!sale.offeredAmount) {
    return canAddDeposit ? 'addBoth' : 'addDiscount';
  }
  return canAddDeposit ? 'addDeposit' : null;
}
