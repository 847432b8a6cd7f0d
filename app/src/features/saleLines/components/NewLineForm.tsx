import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';

import type { LocalSale } from '@kulis/app/src/features/sales/localSale';
import { FormLayout, useWriteForm } from '@kulis/app/src/forms';
import { useLanguage } from '@kulis/app/src/i18n/useFormatters';
import { useFailedOperation } from '@kulis/app/src/sync/useFailedOperation';

import {
  createLineFormSchema,
  EMPTY_LINE_VALUES,
  getLineValues,
} from '../lineForm';
import { buildLineAddition, getLineFormDraftKey } from '../lineWrites';
import { LineFormFields } from './LineFormFields';
import { QuoteSentNotice } from './LineNotices';

interface NewLineFormProps {
  sale: LocalSale;
  failedWriteId: string | undefined;
}

export function NewLineForm({
  sale,
  failedWriteId,
}: NewLineFormProps): ReactElement {
  const { t } = useTranslation('saleLines');
  const language = useLanguage();
  const failedOperation = useFailedOperation<'addSaleLine'>(failedWriteId);
  const [saleLineId] = useState(
    () => failedOperation?.saleLineId ?? generateUuid(),
  );
  const { form, layoutState } = useWriteForm({
    draftKey: getLineFormDraftKey(sale.id),
    failedWriteId,
    schema: createLineFormSchema(language),
    initialValues: failedOperation
      ? getLineValues({ photoKey: null, ...failedOperation.body }, language)
      : EMPTY_LINE_VALUES,
    buildWrite: fields =>
      buildLineAddition(sale.id, saleLineId, {
        ...failedOperation?.body,
        ...fields,
      }),
  });

  return (
    <FormLayout title={t('newLine')} {...layoutState}>
      <QuoteSentNotice sale={sale} />
      <LineFormFields sale={sale} form={form} />
    </FormLayout>
  );
}
