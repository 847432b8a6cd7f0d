import type { SignatureInput } from '@kulis/domain';
import {
  type DraftHandlers,
  getDraftFields,
} from '@kulis/app/src/storage/draftHandler';

/** The draft's baseRecord is the HandoverContent that its signer was shown. */
export function getSignatureDraftKey(saleId: string): string {
  return `signatureForm/${saleId}`;
}

export const signatureDraftHandlers: DraftHandlers = {
  signatureForm: ([saleId], draft) => ({
    labelKey: 'signatures:signature',
    route: { name: 'Handover', params: { saleId } },
    partitionKey: saleId,
    subject: getDraftFields<SignatureInput>(draft).signerName,
  }),
};
