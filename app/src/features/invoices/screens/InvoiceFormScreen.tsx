import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  ListSection,
  QueryFallback,
  ScreenLayout,
} from '@kulis/app/src/components';
import { DocumentProgressOverlay } from '@kulis/app/src/features/documents/components/DocumentProgressOverlay';
import { DateField, FormLayout, TextField } from '@kulis/app/src/forms';
import { useFirstLoadedValue } from '@kulis/app/src/hooks/useFirstLoadedValue';
import type { ScreenProps } from '@kulis/app/src/navigation/routeParams';
import type { WriteFailure } from '@kulis/app/src/sync/pendingWrite';

import { AmountFields } from '../components/AmountFields';
import { CoveredSalesField } from '../components/CoveredSalesField';
import { InvoiceDeleteSection } from '../components/InvoiceDeleteSection';
import { PdfField } from '../components/PdfField';
import { getInvoiceDraftKey } from '../draftHandlers';
import {
  type InvoiceFormOptions,
  useInvoiceForm,
} from '../hooks/useInvoiceForm';
import { useInvoicePdf } from '../hooks/useInvoicePdf';
import { useInvoiceTarget } from '../hooks/useInvoiceTarget';
import { listSelectedSales } from '../invoiceForm';

export function InvoiceFormScreen({
  route: { params },
}: ScreenProps<'InvoiceForm'>): ReactElement {
  const { t } = useTranslation('invoices');
  const { target, failedCreation, query } = useInvoiceTarget(params);
  const initialTarget = useFirstLoadedValue(target);
  if (!initialTarget) {
    return (
      <ScreenLayout title={t('invoice')}>
        <QueryFallback query={query} />
      </ScreenLayout>
    );
  }
  return (
    <LoadedInvoiceForm
      target={target ?? initialTarget}
      draftKey={getInvoiceDraftKey({
        ...params,
        invoiceId: initialTarget.invoice?.id,
      })}
      failedCreation={failedCreation}
    />
  );
}

function LoadedInvoiceForm(options: InvoiceFormOptions): ReactElement {
  const { target } = options;
  const { t } = useTranslation('invoices');
  const { progress, openPdf } = useInvoicePdf();
  const { form, layoutState, submitDeletion } = useInvoiceForm(options);
  const { control } = form;
  const [invoiceDate, dueDate, addedSales, removedSaleIds] = useWatch({
    control,
    name: ['invoiceDate', 'dueDate', 'addedSales', 'removedSaleIds'],
  });
  const selectedSales = listSelectedSales(target, {
    addedSales,
    removedSaleIds,
  });
  const failure = layoutState.saveError as WriteFailure | null;

  return (
    <>
      <FormLayout
        title={t(target.invoice ? 'invoice' : 'newInvoice')}
        {...layoutState}
      >
        <CoveredSalesField
          form={form}
          target={target}
          selectedSales={selectedSales}
          conflictingSaleIds={failure?.conflictingSaleIds}
        />
        <ListSection footer={dueDate ? undefined : t('form.dueDateHint')}>
          <TextField
            isLastField
            control={control}
            name="invoiceNo"
            label={t('form.invoiceNo')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <DateField
            control={control}
            name="invoiceDate"
            label={t('form.invoiceDate')}
          />
          <DateField
            isOptional
            control={control}
            name="dueDate"
            label={t('form.dueDate')}
            minimumDate={invoiceDate}
          />
        </ListSection>
        <AmountFields form={form} sales={selectedSales} />
        <PdfField
          control={control}
          onOpen={() => openPdf('view', form.getValues())}
        />
        {target.invoice && target.isDeletable && (
          <InvoiceDeleteSection
            invoice={target.invoice}
            submitDeletion={submitDeletion}
          />
        )}
      </FormLayout>
      <DocumentProgressOverlay progress={progress} />
    </>
  );
}
