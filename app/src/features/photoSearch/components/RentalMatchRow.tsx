import type { ReactElement } from 'react';

import type { IsoDate, PhotoSearchResult } from '@kulis/domain';
import { PhotoRow } from '@kulis/app/src/components';
import {
  OutstandingBadge,
  StatusBadge,
} from '@kulis/app/src/features/sales/components/StatusBadge';
import { useFormatters } from '@kulis/app/src/i18n/useFormatters';
import { openSaleFromModal } from '@kulis/app/src/navigation/openSale';
import { useAppNavigation } from '@kulis/app/src/navigation/routeParams';

interface RentalMatchRowProps {
  match: PhotoSearchResult['matches'][number];
  today: IsoDate;
}

export function RentalMatchRow({
  match,
  today,
}: RentalMatchRowProps): ReactElement {
  const { sale, line, isOutstanding } = match;
  const navigation = useAppNavigation();
  const { formatDate } = useFormatters();
  const details = [
    `${line.quantity} × ${line.itemName}`,
    sale.firmName,
    `#${sale.saleNumber} · ${formatDate(sale.deliveryDate)}`,
  ];
  return (
    <PhotoRow
      isEmphasized
      photoKey={line.photoKey}
      title={sale.projectName}
      subtitle={details.join('\n')}
      onPress={() => openSaleFromModal(navigation, sale.id)}
    >
      <StatusBadge status={sale.status} />
      {isOutstanding && <OutstandingBadge sale={sale} today={today} />}
    </PhotoRow>
  );
}
