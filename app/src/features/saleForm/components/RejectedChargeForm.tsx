import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { linkChargeLines, splitChargeLines } from '@kulis/domain';
import { Notice } from '@kulis/app/src/components';
import { useCharges } from '@kulis/app/src/features/returns/hooks/useCharges';
import { formatLineList } from '@kulis/app/src/features/returns/rentalCharges';
import type { LocalSale } from '@kulis/app/src/features/sales/localSale';

import { NewSaleForm, type NewSaleFormProps } from './NewSaleForm';

/** Saves only the units that can still be charged. The lines keep their ids, so their queued prices still apply. */
export function RejectedChargeForm({
  rental,
  lines = [],
  ...formProps
}: NewSaleFormProps & { rental: LocalSale }): ReactElement {
  const { t } = useTranslation('returns');
  const chargedLines = useCharges(rental).chargedLines.filter(
    line => line.saleId !== formProps.failedWrite?.entityId,
  );
  const { chargeableLines, excessLines } = splitChargeLines(
    rental,
    chargedLines,
    linkChargeLines(rental, chargedLines, lines),
  );
  return (
    <NewSaleForm
      {...formProps}
      lines={chargeableLines}
      notice={
        excessLines.length > 0 && (
          <Notice
            tone="amber"
            message={t('overcharge.omittedLines', {
              items: formatLineList(excessLines),
            })}
          />
        )
      }
    />
  );
}
