import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isExtensionRequest } from '@kulis/domain';
import { useAddedSales } from '@kulis/app/src/features/returns/hooks/useAddedSales';
import { SaleLoader } from '@kulis/app/src/features/sales/components/SaleLoader';
import { useLinkedSales } from '@kulis/app/src/features/sales/hooks/useLinkedSales';
import { useSale } from '@kulis/app/src/features/sales/hooks/useSale';
import type { LocalSale } from '@kulis/app/src/features/sales/localSale';
import type { ScreenProps } from '@kulis/app/src/navigation/routeParams';

import { ExtensionForm } from '../components/ExtensionForm';

export function ExtensionFormScreen({
  route,
}: ScreenProps<'ExtensionForm'>): ReactElement {
  const { t } = useTranslation('rescheduling');
  const { saleId, requestId } = route.params;
  return (
    <SaleLoader saleId={saleId} title={t('extension.title')}>
      {({ sale }) => <FollowUpLoader rental={sale} requestId={requestId} />}
    </SaleLoader>
  );
}

function FollowUpLoader({
  rental,
  requestId,
}: {
  rental: LocalSale;
  requestId: string | undefined;
}): ReactElement {
  const requests =
    useLinkedSales(rental).followUpSales.filter(isExtensionRequest);
  const requestLink =
    requests.find(({ id }) => id === requestId) ?? requests.at(-1);
  // A hook cannot be skipped, so without a request it reads the rental again.
  const { sale } = useSale((requestLink ?? rental).id);
  return (
    <ExtensionForm
      rental={rental}
      addedSales={useAddedSales(rental)}
      request={requestLink && sale ? sale : undefined}
    />
  );
}
