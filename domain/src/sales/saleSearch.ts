import { splitSearchTerms } from '../common/search';
import { normalizeName } from '../common/text';

/** Nine digits always fit the integer column sale_number. */
const SALE_NUMBER_SEARCH = /^(# ?)?(\d{1,9})$/;
/** A trigram index can find a term this short only at the start of a word. */
const SHORT_TERM = /^[a-z\d]{1,2}$/;

/** A sale matches when it has saleNumber, or when its search text contains every substring. */
export interface SaleSearch {
  /** Set for "3" and "#3". That sale sorts first. */
  saleNumber?: number;
  /** Absent for "#3", which matches no text. A leading space marks the start of a word. */
  substrings?: string[];
}

export function parseSaleSearch(search: string): SaleSearch {
  const [, numberSign, digits] =
    SALE_NUMBER_SEARCH.exec(normalizeName(search)) ?? [];
  const saleNumber = digits ? Number(digits) : undefined;
  if (numberSign) {
    return { saleNumber };
  }
  const substrings = splitSearchTerms(search).map(term =>
    SHORT_TERM.test(term) ? ` ${term}` : term,
  );
  return { saleNumber, substrings };
}
