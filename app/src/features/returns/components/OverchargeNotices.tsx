import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { canEditLines, getChargedRentalId } from '@kulis/domain';
import { Notice, TapGuard, useHasJustChanged } from '@kulis/app/src/components';
import { useSale } from '@kulis/app/src/features/sales/hooks/useSale';
import type { LocalLinkedSale } from '@kulis/app/src/features/sales/linkedSales';
import type { LocalSale } from '@kulis/app/src/features/sales/localSale';

import { useCharges } from '../hooks/useCharges';
import { useOverchargeActions } from '../hooks/useOverchargeActions';
import { type RentalCharges, selectOvercharges } from '../rentalCharges';

/** One notice for each of `charges` that bills too much. A tap removes the excess while the charge is editable. */
export function OverchargeNotices({
  charges,
  overcharges,
}: Pick<RentalCharges, 'charges' | 'overcharges'>): ReactElement {
  const { t } = useTranslation('returns');
  const { describeOvercharges, removeOvercharges } = useOverchargeActions();
  const haveNoticesJustMoved = useHasJustChanged(
    overcharges.map(({ line }) => line.id).join(),
  );

  function renderNotice(charge: LocalLinkedSale): ReactElement | null {
    const ownOvercharges = selectOvercharges(overcharges, charge.id);
    if (ownOvercharges.length === 0) {
      return null;
    }
    const removal = {
      actionLabel: t('overcharge.remove'),
      onPress: () => removeOvercharges(ownOvercharges),
    };
    return (
      <Notice
        key={charge.id}
        {...describeOvercharges(charge, ownOvercharges)}
        {...(canEditLines(charge.status) && removal)}
      />
    );
  }

  return (
    <TapGuard isActive={haveNoticesJustMoved}>
      {charges.map(renderNotice)}
    </TapGuard>
  );
}

/** Shows nothing unless `sale` is a charge that bills too much. */
export function SaleOverchargeNotice({
  sale,
}: {
  sale: LocalSale;
}): ReactElement | null {
  const rentalId = getChargedRentalId(sale);
  return rentalId ? <RentalLoader charge={sale} rentalId={rentalId} /> : null;
}

function RentalLoader({
  charge,
  rentalId,
}: {
  charge: LocalSale;
  rentalId: string;
}): ReactElement | null {
  const { sale: rental } = useSale(rentalId);
  return rental && <ChargeComparison charge={charge} rental={rental} />;
}

function ChargeComparison({
  charge,
  rental,
}: {
  charge: LocalSale;
  rental: LocalSale;
}): ReactElement {
  const { overcharges } = useCharges(rental);
  return <OverchargeNotices charges={[charge]} overcharges={overcharges} />;
}
