import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatAmount, isSameFirm, parseTypedAmount } from '@kulis/domain';
import { Icon, ListRow, ListSection } from '@kulis/app/src/components';
import { UndispatchedBadge } from '@kulis/app/src/features/sales/components/UndispatchedBadge';
import type { CoveredSale } from '@kulis/app/src/features/sales/operations';
import { formatSaleCaption } from '@kulis/app/src/features/sales/saleCaption';
import { useAlerts } from '@kulis/app/src/hooks/useAlerts';
import { useFormatters, useLanguage } from '@kulis/app/src/i18n/useFormatters';
import { openSaleFromModal } from '@kulis/app/src/navigation/openSale';
import { useAppNavigation } from '@kulis/app/src/navigation/routeParams';

import {
  formatSaleNumbers,
  omitSales,
  pickCoveredSale,
  sortBySaleNumber,
  sumApprovedAmounts,
} from '../coveredSales';
import type { InvoiceForm } from '../hooks/useInvoiceForm';
import { useInvoices, useUninvoicedSales } from '../hooks/useInvoiceLists';
import { buildSelection, type InvoiceTarget } from '../invoiceForm';
import { SaleChecklist } from './SaleChecklist';

interface CoveredSalesFieldProps {
  form: InvoiceForm;
  target: InvoiceTarget;
  selectedSales: CoveredSale[];
  /** The sales that the server has rejected. */
  conflictingSaleIds?: string[];
}

/** Names the invoiced sale, and offers "Also covers" when its firm has another one. */
export function CoveredSalesField({
  form,
  target,
  selectedSales,
  conflictingSaleIds,
}: CoveredSalesFieldProps): ReactElement {
  const { invoice, baseSales, firmId, firmName } = target;
  const [sale = baseSales[0], ...otherSales] = selectedSales;
  const { t } = useTranslation('invoices');
  const navigation = useAppNavigation();
  const language = useLanguage();
  const { formatMoney } = useFormatters();
  const { confirmAction } = useAlerts();
  const [isOpened, setIsOpened] = useState(false);
  const [isMoveOffered, setIsMoveOffered] = useState(false);
  const isExpanded = isOpened || conflictingSaleIds !== undefined;
  const uninvoicedSales = useUninvoicedSales().sales.filter(other =>
    isSameFirm(other, target),
  );
  const { invoices, query } = useInvoices(invoice && firmId ? { firmId } : {});
  const sourceInvoices = invoices.filter(
    other => invoice && other.id !== invoice.id && isSameFirm(other, target),
  );
  const movableSales = sourceInvoices.flatMap(({ id, sales }) =>
    sales.map(other => ({ ...other, invoiceId: id })),
  );
  const ownSales = [...baseSales, ...omitSales(selectedSales, baseSales)];
  const offeredSales = omitSales(
    [
      ...uninvoicedSales.map(pickCoveredSale),
      ...(isMoveOffered ? movableSales : []),
    ],
    ownSales,
  );
  const undispatchedCount = selectedSales.reduce(
    (sum, { undispatchedUnitCount = 0 }) => sum + undispatchedUnitCount,
    0,
  );
  const hasChoice =
    ownSales.length + offeredSales.length + movableSales.length > 1;

  /** The amount follows the sum until the user types another one. */
  function selectSales(sales: CoveredSale[]): void {
    const selection = buildSelection(target, sales);
    if (!selection) {
      return;
    }
    const typedAmount = parseTypedAmount(form.getValues('amount'), language);
    if (
      typedAmount.isValid &&
      typedAmount.amount === sumApprovedAmounts(selectedSales)
    ) {
      form.setValue(
        'amount',
        formatAmount(sumApprovedAmounts(sales), language),
      );
    }
    form.setValue('addedSales', selection.addedSales);
    form.setValue('removedSaleIds', selection.removedSaleIds);
  }

  /** An Invoiced sale always has an invoice, so unticking one offers a new invoice for it instead. */
  async function deselectSales(sales: CoveredSale[]): Promise<void> {
    const lockedSales = baseSales.filter(
      ({ status }) => invoice && status !== 'OnRent',
    );
    const removableSales = omitSales(sales, lockedSales);
    if (
      removableSales.length > 0 ||
      sales.length > 1 ||
      baseSales.length === 1
    ) {
      selectSales(omitSales(selectedSales, removableSales));
      return;
    }
    const isConfirmed = await confirmAction({
      title: t('move.title', { sale: formatSaleNumbers(sales) }),
      message: t('move.message'),
      confirmLabel: t('newInvoice'),
    });
    if (isConfirmed) {
      navigation.push('InvoiceForm', {
        saleId: sales[0].id,
        sourceInvoiceId: invoice?.id,
      });
    }
  }

  return (
    <>
      <ListSection>
        <ListRow
          isEmphasized
          title={sale.projectName}
          subtitle={formatSaleCaption({ ...sale, firmName })}
          onPress={() => openSaleFromModal(navigation, sale.id)}
        />
        {hasChoice && (
          <ListRow
            title={t('form.alsoCovers')}
            subtitle={
              formatSaleNumbers(sortBySaleNumber(otherSales)) ||
              t('form.noOtherSale')
            }
            trailing={
              <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
            }
            onPress={() => setIsOpened(!isOpened)}
          />
        )}
        <ListRow
          title={t('form.approvedAmount')}
          value={formatMoney(sumApprovedAmounts(selectedSales))}
        >
          {undispatchedCount > 0 && (
            <UndispatchedBadge unitCount={undispatchedCount} />
          )}
        </ListRow>
      </ListSection>
      {isExpanded && (
        <SaleChecklist
          sales={[...ownSales, ...offeredSales]}
          selectedSales={selectedSales}
          sourceInvoices={sourceInvoices}
          conflictingSaleIds={conflictingSaleIds}
          onSelect={sales =>
            selectSales([...selectedSales, ...omitSales(sales, selectedSales)])
          }
          onDeselect={deselectSales}
        />
      )}
      {isExpanded &&
        (isMoveOffered ? query.hasNextPage : movableSales.length > 0) && (
          <ListSection>
            <ListRow
              title={t(isMoveOffered ? 'move.showOlder' : 'move.offer')}
              titleColor="accent"
              onPress={() =>
                isMoveOffered ? query.fetchNextPage?.() : setIsMoveOffered(true)
              }
            />
          </ListSection>
        )}
    </>
  );
}
