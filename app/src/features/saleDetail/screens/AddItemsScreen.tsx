import {
  type ReactElement,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';

import { canEditLines, type PlannedCreation } from '@kulis/domain';
import { PhotoSale } from '@kulis/app/src/features/photoSale/components/PhotoSale';
import { useSale } from '@kulis/app/src/features/sales/hooks/useSale';
import { createLocalSale } from '@kulis/app/src/features/sales/pendingSale';
import { usePhotoDrafts } from '@kulis/app/src/features/sales/photoDrafts';
import {
  type ScreenProps,
  useAppNavigation,
} from '@kulis/app/src/navigation/routeParams';
import {
  useCurrentUser,
  useUserServices,
} from '@kulis/app/src/services/contexts';

import { useUnconfirmedDeletion } from '../hooks/useSaleDeletion';

export function AddItemsScreen({
  route,
}: ScreenProps<'AddItems'>): ReactElement {
  return <AddItems key={route.params.creation.saleId} {...route.params} />;
}

/** The camera of a new Added items sale. The sale is queued with its first photo, and deleted if it is left empty. */
function AddItems({
  parentSaleId,
  creation,
}: {
  parentSaleId: string;
  creation: PlannedCreation;
}): ReactElement | null {
  const navigation = useAppNavigation();
  const { writeQueue } = useUserServices();
  const user = useCurrentUser();
  const [emptySale] = useState(() =>
    createLocalSale(creation, { user, now: new Date() }),
  );
  const [isQueued, setIsQueued] = useState(false);
  // Asking the server for a sale that is not queued yet would cache it as deleted.
  const saleState = useSale(isQueued ? creation.saleId : parentSaleId);
  const { sale, writes } = isQueued
    ? saleState
    : { sale: emptySale, writes: [] };
  const photoDrafts = usePhotoDrafts(creation.saleId);
  const deleteSale = useUnconfirmedDeletion();
  // Refs, because captures overlap.
  const queuedCreation = useRef<Promise<unknown>>(undefined);
  const isImportingPhoto = useRef(false);
  const isEditable = sale !== null && canEditLines(sale.status);

  async function queueCreation(): Promise<void> {
    isImportingPhoto.current = true;
    queuedCreation.current ??= writeQueue
      .enqueueWrite({ operation: creation, subject: emptySale.projectName })
      .catch(error => {
        queuedCreation.current = undefined;
        throw error;
      });
    await queuedCreation.current;
    setIsQueued(true);
  }

  useEffect(() => {
    isImportingPhoto.current = false;
  }, [photoDrafts]);

  const deleteIfEmpty = useEffectEvent(() => {
    const hasPhoto = photoDrafts.length > 0 || isImportingPhoto.current;
    if (isQueued && isEditable && sale.lineCount === 0 && !hasPhoto) {
      void deleteSale(sale);
    }
  });
  useEffect(
    () => navigation.addListener('beforeRemove', () => deleteIfEmpty()),
    [navigation],
  );

  // Photo sale explains that a colleague has approved or deleted the sale.
  useEffect(() => {
    if (!isEditable) {
      navigation.replace('PhotoSale', { saleId: creation.saleId });
    }
  }, [isEditable, navigation, creation.saleId]);

  return isEditable ? (
    <PhotoSale
      sale={sale}
      writes={writes}
      onBeforePhoto={queueCreation}
      onDone={navigation.goBack}
    />
  ) : null;
}
