import type {
  DraftDescription,
  DraftHandlers,
} from '@kulis/app/src/storage/draftHandler';

export const returnDraftHandlers: DraftHandlers = {
  returnLine: describeReturnDraft,
  returnLineForm: describeReturnDraft,
  returnPhoto: describeReturnDraft,
};

function describeReturnDraft([saleId]: string[]): DraftDescription {
  return {
    labelKey: 'returns:check.title',
    route: { name: 'ReturnCheck', params: { saleId } },
    partitionKey: saleId,
  };
}
