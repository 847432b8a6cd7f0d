import type { SaleLine } from '@kulis/domain';
import { useAppNavigation } from '@kulis/app/src/navigation/routeParams';
import { useUserServices } from '@kulis/app/src/services/contexts';

import { findFailedLineWrite } from '../lineWrites';

/** Returns a function that opens a line's form. A new edit would wait behind a refused one, so the form replaces that. */
export function useLineFormOpener(): (line: SaleLine) => void {
  const navigation = useAppNavigation();
  const { writeQueue } = useUserServices();
  return ({ id, saleId }) =>
    navigation.navigate('SaleLineForm', {
      saleId,
      saleLineId: id,
      failedWriteId: findFailedLineWrite(writeQueue.getWrites(), id)?.id,
    });
}
