import type { SaleLine } from '@kulis/domain';
import { useAppNavigation } from '@kulis/app/src/navigation/routeParams';

export function useLineFormOpener(): (line: SaleLine) => void {
  const navigation = useAppNavigation();
  return ({ id, saleId }) =>
    navigation.navigate('SaleLineForm', { saleId, saleLineId: id });
}
