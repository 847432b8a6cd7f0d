import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SaleLine } from '@kulis/domain';
import {
  EmptyState,
  QueryFallback,
  ScreenLayout,
} from '@kulis/app/src/components';
import { useSale } from '@kulis/app/src/features/sales/hooks/useSale';
import type { LocalSale } from '@kulis/app/src/features/sales/localSale';
import { useFirstLoadedValue } from '@kulis/app/src/hooks/useFirstLoadedValue';
import { useErrorMessage } from '@kulis/app/src/i18n/useErrorMessage';
import type { ModalParams } from '@kulis/app/src/navigation/modalRoutes';
import type { ScreenProps } from '@kulis/app/src/navigation/routeParams';
import { useFailedWrite } from '@kulis/app/src/sync/useFailedWrite';

import { EditLineForm } from '../components/EditLineForm';
import { NewLineForm } from '../components/NewLineForm';
import { getAdditionRejection, getEditRejection } from '../lineRules';

export function SaleLineFormScreen({
  route,
}: ScreenProps<'SaleLineForm'>): ReactElement {
  const { t } = useTranslation('saleLines');
  const { sale: currentSale, query } = useSale(route.params.saleId);
  // A sale that is locked or deleted meanwhile does not close the form.
  const sale = useFirstLoadedValue(currentSale);
  if (!sale) {
    return (
      <ScreenLayout title={t('editLine')}>
        <QueryFallback query={query} />
      </ScreenLayout>
    );
  }
  return (
    <LineForm
      sale={sale}
      currentLines={currentSale?.lines ?? []}
      {...route.params}
    />
  );
}

function LineForm({
  sale,
  currentLines,
  saleLineId,
}: ModalParams['SaleLineForm'] & {
  sale: LocalSale;
  currentLines: SaleLine[];
}): ReactElement {
  const failedWrite = useFailedWrite(saleLineId, [
    'addSaleLine',
    'updateSaleLine',
  ]);
  const isNewLine =
    !saleLineId ||
    failedWrite?.isCreation ||
    failedWrite?.failure?.code === 'not_found';
  const rejection = isNewLine
    ? getAdditionRejection(sale)
    : getEditRejection(sale);
  const line = [...currentLines, ...sale.lines].find(
    ({ id }) => id === saleLineId,
  );

  // The values of a rejected write stay readable even when they cannot be saved.
  if (rejection && !failedWrite) {
    return <FormRejection error={rejection} />;
  }
  if (isNewLine) {
    return <NewLineForm sale={sale} failedWrite={failedWrite} />;
  }
  if (!line) {
    return <FormRejection error={{ code: 'not_found' }} />;
  }
  return <EditLineForm sale={sale} line={line} failedWrite={failedWrite} />;
}

function FormRejection({ error }: { error: unknown }): ReactElement {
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
