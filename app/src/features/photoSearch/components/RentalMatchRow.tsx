import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  getDispatchedQuantity,
  type IsoDate,
  isOverdue,
  type RentalMatch,
} from '@kulis/domain';
import { Badge, PhotoRow } from '@kulis/app/src/components';
import {
  OutstandingBadge,
  StatusBadge,
} from '@kulis/app/src/features/sales/components/StatusBadge';
import { useFormatters } from '@kulis/app/src/i18n/useFormatters';
import { openSaleFromModal } from '@kulis/app/src/navigation/openSale';
import { useAppNavigation } from '@kulis/app/src/navigation/routeParams';

interface RentalMatchRowProps {
  match: RentalMatch;
  today: IsoDate;
}

export function RentalMatchRow({
  match,
  today,
}: RentalMatchRowProps): ReactElement {
  const { sale, line, isOutstanding, missingQty } = match;
  const { t } = useTranslation('photoSearch');
  const navigation = useAppNavigation();
  const { formatDate } = useFormatters();
  const quantity = getDispatchedQuantity(line);
  const isUndispatched = quantity === 0;
  const details = [
    `${isUndispatched ? line.quantity : quantity} × ${line.itemName}`,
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
      {isUndispatched && <Badge tone="neutral" label={t('undispatched')} />}
      {isOutstanding && (
        <Badge tone="amber" icon="truck-outline" label={t('outstanding')} />
      )}
      {isOutstanding && isOverdue(sale, today) && (
        <OutstandingBadge sale={sale} today={today} />
      )}
      {missingQty > 0 && (
        <Badge
          tone="red"
          icon="close-circle-outline"
          label={
            missingQty === quantity
              ? t('missing')
              : t('partlyMissing', { missingQty, quantity })
          }
        />
      )}
    </PhotoRow>
  );
}
