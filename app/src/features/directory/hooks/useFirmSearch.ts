import { useMemo } from 'react';

import { type Firm, splitSearchTerms } from '@kulis/domain';
import { getSearchText } from '@kulis/app/src/utils/foldCache';

/** Returns the firms whose name or tax number matches search. */
export function useFirmSearch<Item extends Firm>(
  firms: Item[],
  search: string,
): Item[] {
  return useMemo(() => {
    const terms = splitSearchTerms(search);
    return firms.filter(({ name, taxNo }) =>
      terms.every(term =>
        getSearchText(`${name} ${taxNo ?? ''}`).includes(term),
      ),
    );
  }, [firms, search]);
}
