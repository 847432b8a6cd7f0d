import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, ListSection } from '../components';
import { useAlerts } from '../hooks/useAlerts';

interface DeleteSectionProps {
  label: string;
  confirmationTitle: string;
  confirmationMessage: string;
  onDelete(): Promise<void>;
}

/** The last section of a form that edits a record. onDelete runs after a confirmation. */
export function DeleteSection({
  label,
  confirmationTitle,
  confirmationMessage,
  onDelete,
}: DeleteSectionProps): ReactElement {
  const { t } = useTranslation();
  const { confirmAction } = useAlerts();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: confirmationTitle,
      message: confirmationMessage,
      confirmLabel: t('delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await onDelete();
    }
  }

  return (
    <ListSection>
      <ListRow
        titleColor="danger"
        title={label}
        onPress={() => {
          void confirmDeletion();
        }}
      />
    </ListSection>
  );
}
