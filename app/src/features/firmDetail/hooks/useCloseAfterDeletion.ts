import { useEffect } from 'react';
import { useIsFocused } from '@react-navigation/native';

import { useFirstLoadedValue } from '@kulis/app/src/hooks/useFirstLoadedValue';
import { useAppNavigation } from '@kulis/app/src/navigation/routeParams';
import { usePendingWrites } from '@kulis/app/src/store/hooks';

/** Leaves the firm's screen once the form above it has deleted the firm and closed. */
export function useCloseAfterDeletion(firmId: string): void {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const pendingDeletion = usePendingWrites().find(
    ({ entityId, operation, failure }) =>
      entityId === firmId && operation.type === 'deleteFirm' && !failure,
  );
  const deletion = useFirstLoadedValue(
    pendingDeletion && !isFocused ? pendingDeletion : null,
  );
  useEffect(() => {
    if (deletion && isFocused) {
      navigation.goBack();
    }
  }, [deletion, isFocused, navigation]);
}
