import { useTranslation } from 'react-i18next';

import { calculateExcessAmount, type Overcharge } from '@kulis/domain';
import type { LocalLinkedSale } from '@kulis/app/src/features/sales/linkedSales';
import { useAlerts } from '@kulis/app/src/hooks/useAlerts';
import { useFormatters } from '@kulis/app/src/i18n/useFormatters';
import { useUserServices } from '@kulis/app/src/services/contexts';
import type { Tone } from '@kulis/app/src/theme';

import { buildOverchargeRemoval, formatLineList } from '../rentalCharges';

interface OverchargeActions {
  describeOvercharges(
    charge: LocalLinkedSale,
    overcharges: Overcharge[],
  ): { tone: Tone; message: string };
  removeOvercharges(overcharges: Overcharge[]): Promise<void>;
}

export function useOverchargeActions(): OverchargeActions {
  const { t } = useTranslation('returns');
  const { writeQueue } = useUserServices();
  const { formatMoney } = useFormatters();
  const { showError } = useAlerts();
  return {
    describeOvercharges(charge, overcharges) {
      const { saleNumber, status } = charge;
      const lines = overcharges.map(({ line, excessQty }) => ({
        ...line,
        quantity: excessQty,
      }));
      const values = {
        charge: t('list.chargeSale') + (saleNumber ? ` #${saleNumber}` : ''),
        items: formatLineList(lines),
      };
      const excessAmount = calculateExcessAmount(charge, lines);
      // The deduction can be a discount instead of a correction, so the lines are still named.
      if (excessAmount === null) {
        return {
          tone: 'blue',
          message: t('overcharge.deductedMessage', values),
        };
      }
      const message = t('overcharge.message', {
        ...values,
        amount: formatMoney(excessAmount),
      });
      return {
        tone: 'red',
        message:
          status === 'Approved'
            ? `${message} ${t('overcharge.approvedHint')}`
            : message,
      };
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
