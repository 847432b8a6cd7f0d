import type { ReactElement } from 'react';

import { canDispatch, isOutstanding } from '@kulis/domain';
import { LoadingListLink } from '@kulis/app/src/features/loadingList/components/LoadingListLink';
import type { LocalSale } from '@kulis/app/src/features/sales/localSale';
import { SignatureSection } from '@kulis/app/src/features/signatures/components/SignatureSection';

interface HandoverSectionProps {
  sale: LocalSale;
  onShareNote(): void;
}

/** The loading list and the signatures, in the order in which staff use them. */
export function HandoverSection({
  sale,
  onShareNote,
}: HandoverSectionProps): ReactElement {
  const hasLoadingList =
    canDispatch(sale) ||
    isOutstanding(sale) ||
    Boolean(sale.dispatchedAt && sale.undispatchedUnitCount);
  return (
    <SignatureSection
      sale={sale}
      leadingRow={hasLoadingList ? <LoadingListLink sale={sale} /> : null}
      onShareNote={onShareNote}
    />
  );
}
