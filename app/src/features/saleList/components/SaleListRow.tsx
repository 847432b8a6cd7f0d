import { type ReactElement, useMemo } from 'react';

import { isOverdue, summarizeReturnCheck } from '@kulis/domain';
import { useSale } from '@kulis/app/src/features/sales/hooks/useSale';

import { findMatchingLine, listItemSubstrings } from '../matchingLine';
import { SaleRow, type SaleRowProps } from './SaleRow';

interface SaleListRowProps extends SaleRowProps {
  search: string;
}

/** The list has only headers. A row that is overdue or was found by an item loads its sale's lines. */
export function SaleListRow({
  search,
  ...rowProps
}: SaleListRowProps): ReactElement {
  const { sale, today } = rowProps;
  const itemSubstrings = search ? listItemSubstrings(sale, search) : [];
  return itemSubstrings.length > 0 || isOverdue(sale, today) ? (
    <SaleRowWithLines {...rowProps} itemSubstrings={itemSubstrings} />
  ) : (
    <SaleRow {...rowProps} />
  );
}

function SaleRowWithLines({
  itemSubstrings,
  ...rowProps
}: SaleRowProps & { itemSubstrings: string[] }): ReactElement {
  const { sale } = useSale(rowProps.sale.id, rowProps.sale.version);
  const outstandingUnitCount = useMemo(
    () =>
      sale
        ? summarizeReturnCheck(sale.lines, sale.returnCheck?.lines ?? [])
            .outstanding.unitCount
        : undefined,
    [sale],
  );
  return (
    <SaleRow
      {...rowProps}
      outstandingUnitCount={outstandingUnitCount}
      matchingLine={findMatchingLine(sale?.lines ?? [], itemSubstrings)}
    />
  );
}
