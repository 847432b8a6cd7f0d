import { useEffect } from 'react';
import { useQuery } from '@tanstack/react-query';

import type { ReturnMatch } from '@kulis/domain';
import type { MatchConfidence } from '@kulis/app/src/features/suggestions/components/MatchLabel';
import { useIsUploaded } from '@kulis/app/src/features/suggestions/hooks/useIsUploaded';
import { useUserServices } from '@kulis/app/src/services/contexts';
import { useAppSelector, useIsOnline } from '@kulis/app/src/store/hooks';

import { getCurrentLine, type LineState } from '../lineStates';
import { createReturnMatchQuery } from '../queries';
import type { ReturnScope } from '../returnScope';

interface LineProposals {
  /** Best first. Empty while loading, offline and after a failure. */
  proposals: LineState[];
  /** Of the first proposal. */
  confidence: MatchConfidence;
  isLoading: boolean;
}

/** Uploads the photo ahead of the others and then requests the lines that match it. */
export function useLineProposals(
  { saleIds: [saleId, ...additionalSaleIds] }: ReturnScope,
  photoKey: string,
  lineStates: LineState[],
): LineProposals {
  const { api, queueProcessor } = useUserServices();
  const isOnline = useIsOnline();
  const hasUploadFailed = useAppSelector(
    ({ writeQueue }) =>
      photoKey in writeQueue.retryReasons ||
      writeQueue.writes.some(write => write.id === photoKey && write.failure),
  );
  // A line with missing units is not checked in, because they can still turn up.
  const checkedSaleLineIds = lineStates
    .filter(
      lineState =>
        getCurrentLine(lineState)?.returnedQty === lineState.saleLine.quantity,
    )
    .map(({ saleLine }) => saleLine.id);
  const { data, isPending } = useQuery({
    ...createReturnMatchQuery(api, {
      saleId,
      additionalSaleIds,
      photoKey,
      checkedSaleLineIds,
    }),
    enabled: useIsUploaded(photoKey) && isOnline,
  });

  useEffect(
    () => queueProcessor.prioritizePartition(photoKey),
    [queueProcessor, photoKey],
  );

  const proposals = (data?.candidateSaleLineIds ?? []).flatMap(
    saleLineId =>
      lineStates.find(({ saleLine }) => saleLine.id === saleLineId) ?? [],
  );
  return {
    proposals,
    confidence: getConfidence(data, proposals[0]?.saleLine.id),
    isLoading: isPending && isOnline && !hasUploadFailed,
  };
}

/** saleLineId differs from match.saleLineId when the phone's copy of the sale lacks that line. */
function getConfidence(
  match?: ReturnMatch,
  saleLineId?: string,
): MatchConfidence {
  if (match?.isUnmatched) {
    return 'unmatched';
  }
  return match?.isConfidentMatch && match.saleLineId === saleLineId
    ? 'likely'
    : 'similar';
}
