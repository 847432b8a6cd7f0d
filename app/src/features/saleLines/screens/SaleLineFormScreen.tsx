import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  QueryFallback,
  ScreenLayout,
} from '@kulis/app/src/components';
import { useSale } from '@kulis/app/src/features/sales/hooks/useSale';
import type { LocalSale } from '@kulis/app/src/features/sales/localSale';
import { useFirstLoadedValue } from '@kulis/app/src/hooks/useFirstLoadedValue';
import { useErrorMessage } from '@kulis/app/src/i18n/useErrorMessage';
import type {
  ModalParams,
  ScreenProps,
} from '@kulis/app/src/navigation/routeParams';
import { useFailedOperation } from '@kulis/app/src/sync/useFailedOperation';

import { EditLineForm } from '../components/EditLineForm';
import { NewLineForm } from '../components/NewLineForm';
import { getAdditionRefusal, getEditRefusal } from '../lineRules';

export function SaleLineFormScreen({
  route,
}: ScreenProps<'SaleLineForm'>): ReactElement {
  const { t } = useTranslation('saleLines');
  const { sale: currentSale, query } = useSale(route.params.saleId);
  // Changes are taken against this copy, and a sale that is locked or deleted meanwhile does not close the form.
  const sale = useFirstLoadedValue(currentSale);
  if (!sale) {
    return (
      <ScreenLayout title={t('editLine')}>
        <QueryFallback query={query} />
      </ScreenLayout>
    );
  }
  return <LineForm sale={sale} {...route.params} />;
}

function LineForm({
  sale,
  saleLineId,
  failedWriteId,
}: ModalParams['SaleLineForm'] & { sale: LocalSale }): ReactElement {
  const failedOperation = useFailedOperation<'addSaleLine' | 'updateSaleLine'>(
    failedWriteId,
  );
  const lineId = failedOperation?.saleLineId ?? saleLineId;
  const isNewLine = !lineId || failedOperation?.type === 'addSaleLine';
  const refusal = isNewLine ? getAdditionRefusal(sale) : getEditRefusal(sale);
  const line = sale.lines.find(({ id }) => id === lineId);

  // The values of a refused write stay readable even when they cannot be saved.
  if (refusal && !failedOperation) {
    return <FormRefusal error={refusal} />;
  }
  if (isNewLine) {
    return <NewLineForm sale={sale} failedWriteId={failedWriteId} />;
  }
  if (!line) {
    return <FormRefusal error={{ code: 'not_found' }} />;
  }
  return <EditLineForm sale={sale} line={line} failedWriteId={failedWriteId} />;
}

function FormRefusal({ error }: { error: unknown }): ReactElement {
  const { t } = useTranslation('saleLines');
  const getErrorMessage = useErrorMessage();
  return (
    <ScreenLayout title={t('editLine')}>
      <EmptyState
        icon="lock-outline"
        tone="neutral"
        title={getErrorMessage(error)}
      />
    </ScreenLayout>
  );
}
