import { useTranslation } from 'react-i18next';

import type { RecordValues } from '@kulis/domain';
import { useAlerts } from '@kulis/app/src/hooks/useAlerts';
import { useFieldText } from '@kulis/app/src/hooks/useFieldText';
import { useUserServices } from '@kulis/app/src/services/contexts';
import type { JsonOperation } from '@kulis/app/src/services/writeHandlers';
import type { PendingWrite } from '@kulis/app/src/sync/pendingWrite';

import { useWriteDescription } from './useWriteDescription';

/** Returns a function that sends a rejected write again as confirmedOperation, after showing what it overrides. */
export function useWriteConfirmation(): (
  write: PendingWrite,
  confirmedOperation: JsonOperation,
  currentValues: RecordValues,
) => void {
  const { t } = useTranslation('syncStatus');
  const { writeQueue } = useUserServices();
  const { confirmAction, showError } = useAlerts();
  const { describeValues } = useFieldText();
  const describeWrite = useWriteDescription();

  async function confirmAndSend(
    write: PendingWrite,
    operation: JsonOperation,
    currentValues: RecordValues,
  ): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `${write.subject} · ${describeWrite(write).label}`,
      message: t('confirmation.message', {
        values: describeValues(currentValues),
      }),
      confirmLabel: t('confirmation.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      // After a double tap, the first confirmation has sent the write already.
      await writeQueue.changeWrites(() =>
        writeQueue.findWrite(write.id)?.failure
          ? { editedWrites: [{ ...write, operation, failure: null }] }
          : {},
      );
    }
  }

  return (...confirmation) => {
    confirmAndSend(...confirmation).catch(showError);
  };
}
