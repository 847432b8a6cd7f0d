import type { SaleSearch } from '@kulis/domain';

import type { Database } from '../../db/pool';
import { buildLikePattern } from '../../db/search';

/** Always true. PostgreSQL uses sales_search and sales_with_long_search_text only for a query with their predicates. */
const INDEX_PREDICATES =
  '(octet_length(full_search_text) <= 4000 OR octet_length(full_search_text) > 4000)';

/** Adds a query parameter and returns its placeholder. */
export type ValueBinder = (value: unknown) => string;

interface SearchTerm {
  pattern: string;
  /** The firms whose name matches pattern. */
  firmIds: string[];
}

/** The SQL of a searched text, in which every word follows a space, and the conditions that its indexes need. */
export interface SearchedText {
  expression: string;
  indexPredicate: string;
}

const FULL_TEXT: SearchedText = {
  expression: 'full_search_text',
  indexPredicate: INDEX_PREDICATES,
};

export async function buildSearchCondition(
  database: Database,
  { saleNumber, substrings }: SaleSearch,
  bindValue: ValueBinder,
  { expression, indexPredicate } = FULL_TEXT,
): Promise<string> {
  const numberCondition = `sale_number = ${bindValue(saleNumber)}`;
  if (!substrings) {
    return numberCondition;
  }
  const terms = await selectSearchTerms(database, substrings);
  const termConditions = terms.map(term =>
    buildTermCondition(term, bindValue, expression),
  );
  return `${numberCondition} OR ${[...termConditions, indexPredicate].join(' AND ')}`;
}

/** Firm names are matched apart from the sale's own text, so renaming a firm rewrites no sale. */
async function selectSearchTerms(
  database: Database,
  substrings: string[],
): Promise<SearchTerm[]> {
  const { rows } = await database.query<SearchTerm>({
    name: 'selectSearchTerms',
    text: `SELECT DISTINCT pattern, ARRAY(SELECT id FROM firms WHERE ' ' || search_text LIKE pattern) AS "firmIds"
      FROM unnest($1::text[]) AS pattern`,
    values: [substrings.map(buildLikePattern)],
  });
  return rows;
}

function buildTermCondition(
  { pattern, firmIds }: SearchTerm,
  bindValue: ValueBinder,
  textExpression: string,
): string {
  const textCondition = `${textExpression} LIKE ${bindValue(pattern)}`;
  return firmIds.length > 0
    ? `(firm_id = ANY (${bindValue(firmIds)}) OR ${textCondition})`
    : textCondition;
}
