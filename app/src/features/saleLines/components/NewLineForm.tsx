import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';

import { Notice } from '@kulis/app/src/components';
import type { LocalSale } from '@kulis/app/src/features/sales/localSale';
import {
  getWrittenLine,
  type LineFormWrite,
} from '@kulis/app/src/features/sales/pendingLines';
import { getLineFormDraftKey } from '@kulis/app/src/features/sales/saleDrafts';
import { useWriteForm } from '@kulis/app/src/forms';
import { useLanguage } from '@kulis/app/src/i18n/useFormatters';

import {
  createLineFormSchema,
  EMPTY_LINE_VALUES,
  getLineValues,
} from '../lineForm';
import { buildLineAddition } from '../lineWrites';
import { LineFormFields } from './LineFormFields';
import { LineFormLayout } from './LineFormLayout';
import { QuoteSentNotice } from './LineNotices';

interface NewLineFormProps {
  sale: LocalSale;
  /** An addition, or the update of a line that has been deleted. */
  failedWrite: LineFormWrite | undefined;
}

export function NewLineForm({
  sale,
  failedWrite,
}: NewLineFormProps): ReactElement {
  const { t } = useTranslation('saleLines');
  const language = useLanguage();
  const failedOperation = failedWrite?.operation;
  const [saleLineId] = useState(
    () => failedOperation?.saleLineId ?? generateUuid(),
  );
  const { form, layoutState } = useWriteForm({
    draftKey: getLineFormDraftKey(sale.id),
    failedWrite,
    schema: createLineFormSchema(language),
    initialValues: failedWrite
      ? getLineValues(getWrittenLine(failedWrite), language)
      : EMPTY_LINE_VALUES,
    buildWrite: fields =>
      buildLineAddition(sale.id, saleLineId, {
        ...(failedOperation?.type === 'addSaleLine' && failedOperation.body),
        ...fields,
      }),
  });

  return (
    <LineFormLayout title={t('newLine')} {...layoutState}>
      {failedOperation?.type === 'updateSaleLine' && (
        <Notice
          tone="blue"
          icon="information-outline"
          message={t('deletedLine')}
        />
      )}
      <QuoteSentNotice sale={sale} />
      <LineFormFields sale={sale} form={form} />
    </LineFormLayout>
  );
}
