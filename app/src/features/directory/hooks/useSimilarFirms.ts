import { useMemo } from 'react';

import { findSimilarFirms, parseFirmName } from '@kulis/domain';

import { useReferenceData } from './useReferenceData';

const MAX_PROPOSAL_COUNT = 3;

/** Returns those of firms that name may mean, by their own name or by that of a firm merged into them. */
export function useSimilarFirms<
  Firm extends { id: string | null; name: string },
>(name: string, firms: Firm[]): Firm[] {
  const mergedFirms = useReferenceData().referenceData?.mergedFirms;
  const hasName = name !== '';
  // The names are parsed at the first keystroke, so that the screen opens without delay.
  const candidates = useMemo(() => {
    if (!hasName) {
      return [];
    }
    const firmsById = new Map(firms.map(firm => [firm.id, firm]));
    const mergedCandidates = (mergedFirms ?? []).flatMap(mergedFirm => {
      const firm = firmsById.get(mergedFirm.targetFirmId);
      return firm ? { firm, parsedName: parseFirmName(mergedFirm.name) } : [];
    });
    return [
      ...firms.map(firm => ({ firm, parsedName: parseFirmName(firm.name) })),
      ...mergedCandidates,
    ];
  }, [hasName, firms, mergedFirms]);
  const similarFirms = findSimilarFirms(name, candidates).map(
    ({ firm }) => firm,
  );
  return [...new Set(similarFirms)].slice(0, MAX_PROPOSAL_COUNT);
}
