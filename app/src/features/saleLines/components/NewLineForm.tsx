import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';

import { isExtension } from '@kulis/domain';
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
  failedWrite: LineFormWrite | undefined;
}

export function NewLineForm({
  sale,
  failedWrite,
}: NewLineFormProps): ReactElement {
  const { t } = useTranslation('saleLines');
  const language = useLanguage();
  const [saleLineId] = useState(() => failedWrite?.entityId ?? generateUuid());
  const { form, layoutState } = useWriteForm({
    draftKey: getLineFormDraftKey(sale.id),
    failedWrite,
    schema: createLineFormSchema(language),
    initialValues: failedWrite
      ? getLineValues(getWrittenLine(failedWrite), language)
      : { ...EMPTY_LINE_VALUES, isService: isExtension(sale) },
    buildWrite: fields =>
      buildLineAddition(sale.id, saleLineId, {
        ...failedWrite?.operation.body,
        ...fields,
      }),
  });

  return (
    <LineFormLayout title={t('newLine')} {...layoutState}>
      <QuoteSentNotice sale={sale} />
      <LineFormFields sale={sale} form={form} />
    </LineFormLayout>
  );
}
