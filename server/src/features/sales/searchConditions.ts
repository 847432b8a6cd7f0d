import { splitSearchTerms } from '@kulis/domain';

import type { Database } from '../../db/pool';
import { buildLikePattern } from '../../db/search';

/** The source of the column word_suffixes. */
const SEARCH_TEXT =
  "search_text || ' #' || sale_number::text || ' ' || item_search_text";

/** Adds a query parameter and returns its placeholder. */
export type ValueBinder = (value: unknown) => string;

interface SearchTerm {
  text: string;
  /** The firms whose name contains text. */
  firmIds: string[];
}

/** Firm names are matched apart from the sale's own text, so renaming a firm rewrites no sale. */
export async function resolveSearchTerms(
  database: Database,
  search: string | undefined,
): Promise<SearchTerm[]> {
  const texts = splitSearchTerms(search ?? '');
  if (texts.length === 0) {
    return [];
  }
  const { rows } = await database.query<SearchTerm>({
    name: 'resolveSearchTerms',
    text: `SELECT DISTINCT text, ARRAY(SELECT id FROM firms WHERE search_text LIKE pattern) AS "firmIds"
      FROM unnest($1::text[], $2::text[]) AS term (text, pattern)`,
    values: [texts, texts.map(buildLikePattern)],
  });
  return rows;
}

/** Selects exactly the sales that contain term. No index serves it. */
export function buildMatchCondition(
  term: SearchTerm,
  bindValue: ValueBinder,
): string {
  const pattern = bindValue(buildLikePattern(term.text));
  return `${buildFirmCondition(term, bindValue)} OR ${SEARCH_TEXT} LIKE ${pattern}`;
}

/** Selects a superset of the sales that contain term, through the index sales_search. */
export function buildCandidateCondition(
  term: SearchTerm,
  bindValue: ValueBinder,
): string {
  return `${buildFirmCondition(term, bindValue)} OR word_suffixes @@ build_suffix_query(${bindValue(term.text)})`;
}

function buildFirmCondition(
  { firmIds }: SearchTerm,
  bindValue: ValueBinder,
): string {
  return firmIds.length > 0 ? `firm_id = ANY (${bindValue(firmIds)})` : 'false';
}
