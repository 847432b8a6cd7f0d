import { useTranslation } from 'react-i18next';

import { calculateQuoteTotal, type Overcharge } from '@kulis/domain';
import type { LocalLinkedSale } from '@kulis/app/src/features/sales/linkedSales';
import { useAlerts } from '@kulis/app/src/hooks/useAlerts';
import { useFormatters } from '@kulis/app/src/i18n/useFormatters';
import { useUserServices } from '@kulis/app/src/services/contexts';

import { buildOverchargeRemoval } from '../rentalCharges';

const MAX_NAMED_LINE_COUNT = 5;

interface OverchargeActions {
  describeOvercharges(
    charge: LocalLinkedSale,
    overcharges: Overcharge[],
  ): string;
  removeOvercharges(overcharges: Overcharge[]): Promise<void>;
}

export function useOverchargeActions(): OverchargeActions {
  const { t } = useTranslation('returns');
  const { writeQueue } = useUserServices();
  const { formatMoney } = useFormatters();
  const { showError } = useAlerts();
  return {
    describeOvercharges({ saleNumber, status }, overcharges) {
      const lines = overcharges.map(({ line, excessQty }) => ({
        ...line,
        quantity: excessQty,
      }));
      const names = lines
        .slice(0, MAX_NAMED_LINE_COUNT)
        .map(line => `${line.quantity} × ${line.itemName}`);
      const description = t('overcharge.message', {
        charge: t('list.chargeSale') + (saleNumber ? ` #${saleNumber}` : ''),
        amount: formatMoney(calculateQuoteTotal(lines)),
        items: names.join(', ') + (lines.length > names.length ? '…' : '.'),
      });
      return status === 'Approved'
        ? `${description} ${t('overcharge.approvedHint')}`
        : description;
    },
    async removeOvercharges(overcharges) {
      await writeQueue
        .changeWrites(createWrite => ({
          appendedWrites: overcharges.map(overcharge =>
            createWrite(buildOverchargeRemoval(overcharge)),
          ),
        }))
        .catch(showError);
    },
  };
}
