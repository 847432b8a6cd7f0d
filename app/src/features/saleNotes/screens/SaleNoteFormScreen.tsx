import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';

import { MAX_PHOTOS_PER_NOTE, saleNoteInputSchema } from '@kulis/domain';
import { ListSection } from '@kulis/app/src/components';
import { SaleLoader } from '@kulis/app/src/features/sales/components/SaleLoader';
import type { LocalSale } from '@kulis/app/src/features/sales/localSale';
import { getNoteFormDraftKey } from '@kulis/app/src/features/sales/saleDrafts';
import {
  FormLayout,
  PhotoListField,
  TextField,
  useWriteForm,
} from '@kulis/app/src/forms';
import type { ScreenProps } from '@kulis/app/src/navigation/routeParams';
import { useFailedWrite } from '@kulis/app/src/sync/useFailedWrite';

export function SaleNoteFormScreen({
  route,
}: ScreenProps<'SaleNoteForm'>): ReactElement {
  const { t } = useTranslation('saleNotes');
  const { saleId, noteId } = route.params;
  return (
    <SaleLoader saleId={saleId} title={t('newNote')}>
      {({ sale }) => <SaleNoteForm sale={sale} rejectedNoteId={noteId} />}
    </SaleLoader>
  );
}

interface SaleNoteFormProps {
  sale: LocalSale;
  rejectedNoteId: string | undefined;
}

function SaleNoteForm({
  sale,
  rejectedNoteId,
}: SaleNoteFormProps): ReactElement {
  const { t } = useTranslation('saleNotes');
  const [noteId] = useState(() => rejectedNoteId ?? generateUuid());
  const failedWrite = useFailedWrite(noteId, ['addSaleNote']);
  const rejectedNote = failedWrite?.operation.body;
  const { form, layoutState } = useWriteForm({
    draftKey: getNoteFormDraftKey(sale.id),
    failedWrite,
    schema: saleNoteInputSchema,
    initialValues: {
      text: rejectedNote?.text ?? '',
      photoKeys: rejectedNote?.photoKeys ?? [],
    },
    buildWrite: fields => ({
      subject: sale.projectName,
      operation: {
        type: 'addSaleNote',
        saleId: sale.id,
        noteId,
        body: {
          ...fields,
          occurredAt: rejectedNote?.occurredAt ?? new Date().toISOString(),
        },
      },
    }),
  });
  return (
    <FormLayout title={t('newNote')} {...layoutState}>
      <ListSection title={`${sale.projectName} · ${sale.firmName}`}>
        <TextField
          multiline
          control={form.control}
          name="text"
          label={t('text')}
          placeholder={t('placeholder')}
        />
        <PhotoListField
          control={form.control}
          name="photoKeys"
          label={t('photos')}
          subject={sale.projectName}
          maxCount={MAX_PHOTOS_PER_NOTE}
        />
      </ListSection>
    </FormLayout>
  );
}
