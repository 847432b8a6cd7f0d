import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Invoice } from '@kulis/domain';
import { Badge, CheckboxRow, ListSection } from '@kulis/app/src/components';
import {
  FollowUpBadge,
  StatusBadge,
} from '@kulis/app/src/features/sales/components/StatusBadge';
import { UndispatchedBadge } from '@kulis/app/src/features/sales/components/UndispatchedBadge';
import type { CoveredSale } from '@kulis/app/src/features/sales/operations';
import { useFormatters, useLanguage } from '@kulis/app/src/i18n/useFormatters';

import {
  formatDelivery,
  groupByProject,
  sortBySaleNumber,
  sumApprovedAmounts,
} from '../coveredSales';

interface SaleChecklistProps {
  sales: CoveredSale[];
  selectedSales: CoveredSale[];
  /** The other invoices that some of the sales are on. */
  sourceInvoices: Invoice[];
  conflictingSaleIds?: string[];
  onSelect(sales: CoveredSale[]): void;
  onDeselect(sales: CoveredSale[]): void;
}

/** One section for each project, with a row that ticks all of its sales. */
export function SaleChecklist({
  sales,
  selectedSales,
  sourceInvoices,
  conflictingSaleIds = [],
  onSelect,
  onDeselect,
}: SaleChecklistProps): ReactElement[] {
  const { t } = useTranslation('invoices');
  const language = useLanguage();
  const { formatMoney } = useFormatters();
  const selectedIds = new Set(selectedSales.map(sale => sale.id));

  function getRowProps(rowSales: CoveredSale[]): {
    value: string;
    isChecked: boolean;
    onChange(isChecked: boolean): void;
  } {
    return {
      value: formatMoney(sumApprovedAmounts(rowSales)),
      isChecked: rowSales.every(sale => selectedIds.has(sale.id)),
      onChange: isChecked =>
        isChecked ? onSelect(rowSales) : onDeselect(rowSales),
    };
  }

  function renderSale(sale: CoveredSale): ReactElement {
    const source = sourceInvoices.find(({ id }) => id === sale.invoiceId);
    return (
      <CheckboxRow
        key={sale.id}
        title={formatDelivery(sale, language)}
        {...getRowProps([sale])}
      >
        {conflictingSaleIds.includes(sale.id) ? (
          <Badge
            tone="red"
            icon="alert-circle-outline"
            label={t('form.conflictingSale')}
          />
        ) : (
          <StatusBadge status={sale.status} />
        )}
        <UndispatchedBadge unitCount={sale.undispatchedUnitCount} />
        <FollowUpBadge kind={sale.followUpKind ?? null} />
        {source && (
          <Badge
            tone="violet"
            icon="file-document-outline"
            label={source.invoiceNo}
          />
        )}
      </CheckboxRow>
    );
  }

  return groupByProject(sales).map(projectSales => (
    <ListSection
      key={projectSales[0].projectName}
      title={projectSales[0].projectName}
    >
      {projectSales.length > 1 && (
        <CheckboxRow
          title={t('form.allSales')}
          {...getRowProps(projectSales)}
        />
      )}
      {sortBySaleNumber(projectSales).map(renderSale)}
    </ListSection>
  ));
}
