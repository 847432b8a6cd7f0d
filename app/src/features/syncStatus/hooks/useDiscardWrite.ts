import { useTranslation } from 'react-i18next';

import { findPhotoDrafts } from '@kulis/app/src/features/sales/photoDrafts';
import { useAlerts } from '@kulis/app/src/hooks/useAlerts';
import { useUserServices } from '@kulis/app/src/services/contexts';
import { selectUserData } from '@kulis/app/src/store/userData';
import { isUpload, type PendingWrite } from '@kulis/app/src/sync/pendingWrite';
import { countUnsentWrites } from '@kulis/app/src/sync/writeReferences';

import { planDiscard } from '../discardPlan';
import { useWriteDescription } from './useWriteDescription';

const MAX_LISTED_SUBJECT_COUNT = 5;
const CONSEQUENCES = [
  'discardedWrites',
  'detachedWrites',
  'invalidatedWrites',
] as const;

/** Returns a function that discards a write after a confirmation that names what depends on it. */
export function useDiscardWrite(): (write: PendingWrite) => void {
  const { t } = useTranslation(['syncStatus', 'common']);
  const services = useUserServices();
  const { store, writeQueue } = services;
  const describeWrite = useWriteDescription();
  const { confirmAction, showError } = useAlerts();

  function listSubjects(writes: PendingWrite[]): string {
    const { photoCount, changeCount } = countUnsentWrites(writes);
    const unlistedCount = changeCount - MAX_LISTED_SUBJECT_COUNT;
    return [
      ...writes
        .filter(write => !isUpload(write))
        .slice(0, MAX_LISTED_SUBJECT_COUNT)
        .map(write => write.subject),
      ...(unlistedCount > 0
        ? [t('discard.more', { count: unlistedCount })]
        : []),
      ...(photoCount > 0 ? [t('photos', { count: photoCount })] : []),
    ].join(', ');
  }

  function describeConsequences(write: PendingWrite): string {
    const userData = selectUserData(store.getState());
    const plan = planDiscard(services, write);
    const hasUnnamedPhotos =
      write.operation.type === 'createSale' &&
      findPhotoDrafts(userData.drafts, write.entityId).length > 0;
    const returnLineCount =
      write.operation.type === 'saveReturnCheck'
        ? write.operation.body.lines.length
        : 0;
    return [
      ...(returnLineCount > 1
        ? [t('discard.returnLines', { count: returnLineCount })]
        : []),
      ...CONSEQUENCES.filter(name => listSubjects(plan[name])).map(name =>
        t(`discard.${name}`, { subjects: listSubjects(plan[name]) }),
      ),
      ...(hasUnnamedPhotos ? [t('discard.unnamedPhotos')] : []),
      ...(write.failure ? [] : [t('discard.maybeSent')]),
      t('discard.irreversible'),
    ].join('\n\n');
  }

  async function confirmAndDiscard(write: PendingWrite): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('discard.title', {
        subject: write.subject || describeWrite(write).label,
      }),
      message: describeConsequences(write),
      confirmLabel: t('common:discard'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    // The write may have been sent while the confirmation was open.
    await writeQueue.changeWrites(() =>
      writeQueue.findWrite(write.id)
        ? planDiscard(services, write).changes
        : {},
    );
  }

  return write => {
    confirmAndDiscard(write).catch(showError);
  };
}
