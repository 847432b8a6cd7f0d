import type { ReactElement, ReactNode } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { NamedReference } from '@kulis/domain';
import { ListSection } from '@kulis/app/src/components';
import {
  DeleteSection,
  FormLayout,
  type FormLayoutState,
  TextField,
} from '@kulis/app/src/forms';
import type { JsonOperation } from '@kulis/app/src/services/writeHandlers';
import type { NewWrite } from '@kulis/app/src/sync/pendingWrite';

interface DirectoryFormLayoutProps<Values extends FieldValues, Output> {
  kind: 'warehouse' | 'firm';
  /** Null for a new record. */
  record: NamedReference | null;
  control: Control<Values, unknown, Output>;
  layoutState: FormLayoutState;
  /** The fields after the name. */
  children?: ReactNode;
  submitDeletion(deletion: NewWrite<JsonOperation>): Promise<void>;
}

/** The title, name field and deletion of a warehouse's or a firm's form. */
export function DirectoryFormLayout<Values extends { name: string }, Output>({
  kind,
  record,
  control,
  layoutState,
  children,
  submitDeletion,
}: DirectoryFormLayoutProps<Values, Output>): ReactElement {
  const { t } = useTranslation('directory');

  function deleteRecord({ id, name }: NamedReference): Promise<void> {
    return submitDeletion({
      subject: name,
      operation:
        kind === 'firm'
          ? { type: 'deleteFirm', firmId: id }
          : { type: 'deleteWarehouse', warehouseId: id },
    });
  }

  return (
    <FormLayout
      title={t(record ? `${kind}.edit` : `${kind}.new`)}
      {...layoutState}
    >
      <ListSection>
        <TextField
          control={control}
          name={'name' as Path<Values>}
          label={t(`${kind}.name`)}
          autoCapitalize="words"
          autoFocus={!record}
          isLastField={!children}
        />
      </ListSection>
      {children}
      {record && (
        <DeleteSection
          label={t(`${kind}.delete`)}
          confirmationTitle={t('deleteTitle', { name: record.name })}
          confirmationMessage={t(`${kind}.deleteMessage`)}
          onDelete={() => deleteRecord(record)}
        />
      )}
    </FormLayout>
  );
}
