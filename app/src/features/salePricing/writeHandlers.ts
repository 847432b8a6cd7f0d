import type { RecordValues } from '@kulis/domain';
import {
  createSaleStepTarget,
  type PricingOperation,
} from '@kulis/app/src/features/sales/operations';
import {
  listSaleQueryKeys,
  storeSaleResponse,
} from '@kulis/app/src/features/sales/saleCache';
import {
  buildUpdateRequest,
  setUpdateExpectations,
  type WriteHandlers,
} from '@kulis/app/src/sync/writeHandler';

const commonHandler = {
  icon: 'cash',
  getTarget: createSaleStepTarget,
  buildRequest: ({ saleId, body }: PricingOperation) =>
    buildUpdateRequest(`/sales/${saleId}`, body),
  storeResponse: storeSaleResponse,
  listAffectedQueryKeys: listSaleQueryKeys,
} as const;

export const pricingWriteHandlers: WriteHandlers<PricingOperation> = {
  savePricing: {
    ...commonHandler,
    labelKey: 'salePricing:title',
    getEditRoute: ({ saleId }) => ({ name: 'PricingForm', params: { saleId } }),
    // After an approval the form still saves the deposit.
    editableCodes: ['invalid_status'],
    // An offer for another total cannot be applied anyway; it must be entered again.
    setExpectedValues: (operation, values) =>
      setUpdateExpectations(operation, omitQuoteTotal(values)),
  },
  saveDepositReturn: {
    ...commonHandler,
    labelKey: 'salePricing:deposit',
    setExpectedValues: setUpdateExpectations,
  },
};

function omitQuoteTotal(values: RecordValues): RecordValues {
  return Object.fromEntries(
    Object.entries(values).filter(([field]) => field !== 'quoteTotal'),
  );
}
