import type { SaleSearch } from '@kulis/domain';

import type { Database } from '../../db/pool';
import type { ValueBinder } from '../../db/queryValues';
import { buildLikePattern } from '../../db/search';

/** Always true. PostgreSQL uses sales_search and sales_with_long_search_text only for a query with their predicates. */
const INDEX_PREDICATES =
  '(octet_length(full_search_text) <= 4000 OR octet_length(full_search_text) > 4000)';

/** Below about 3% of the sales, sorting all matches is cheaper than reading the list until a page is full. */
const SAMPLE_SIZE = 100;
const MIN_FREQUENT_COUNT = 3;

interface SearchTerm {
  pattern: string;
  /** The firms whose name matches pattern. */
  firmIds: string[];
  /** Whether the indexes would propose few of the first SAMPLE_SIZE sales: those with such a firm, or all trigrams. */
  isRare: boolean;
}

export interface SearchCondition {
  sql: string;
  /**
   * Set when the start of the list has few matches. The query must then keep PostgreSQL from reading in list order:
   * it assumes that matches are spread evenly, and would read every sale to find an old series.
   */
  isRare: boolean;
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
  text = FULL_TEXT,
): Promise<SearchCondition> {
  const numberCondition = `sale_number = ${bindValue(saleNumber)}`;
  if (!substrings) {
    return { sql: numberCondition, isRare: true };
  }
  const terms = await selectSearchTerms(database, substrings, text);
  const termConditions = terms.map(term =>
    buildTermCondition(term, bindValue, text),
  );
  return {
    sql: `(${numberCondition} OR ${[...termConditions, text.indexPredicate].join(' AND ')})`,
    isRare: terms.some(term => term.isRare),
  };
}

/** Firm names are matched apart from the sale's own text, so renaming a firm rewrites no sale. */
async function selectSearchTerms(
  database: Database,
  substrings: string[],
  { expression }: SearchedText,
): Promise<SearchTerm[]> {
  const terms = [...new Set(substrings)].map(term => ({
    pattern: buildLikePattern(term),
    trigram_patterns: listTrigrams(term).map(buildLikePattern),
  }));
  const { rows } = await database.query<SearchTerm>({
    name: `selectSearchTerms ${expression}`,
    text: `SELECT pattern, to_json(firm_ids) AS "firmIds", NOT EXISTS (
        SELECT FROM (SELECT firm_id, ${expression} AS text FROM sales ORDER BY sort_key LIMIT ${SAMPLE_SIZE}) AS sample
        WHERE text LIKE ALL (trigram_patterns) OR firm_id = ANY (firm_ids)
        OFFSET ${MIN_FREQUENT_COUNT - 1}
      ) AS "isRare"
      FROM json_to_recordset($1) AS terms (pattern text, trigram_patterns text[]),
        LATERAL (SELECT coalesce(array_agg(id), '{}') AS firm_ids FROM firms WHERE ' ' || search_text LIKE pattern) AS matches`,
    values: [JSON.stringify(terms)],
  });
  return rows;
}

/** Returns a shorter term whole. */
function listTrigrams(term: string): string[] {
  const characters = [...term];
  return Array.from(
    { length: Math.max(characters.length - 2, 1) },
    (_, index) => characters.slice(index, index + 3).join(''),
  );
}

function buildTermCondition(
  { pattern, firmIds, isRare }: SearchTerm,
  bindValue: ValueBinder,
  { expression, indexPredicate }: SearchedText,
): string {
  const textCondition = `${expression} LIKE ${bindValue(pattern)}`;
  if (firmIds.length === 0) {
    return textCondition;
  }
  // The subquery hides the ids from the planner, which takes longer to estimate them than to read a rare firm's sales.
  const ids = isRare
    ? `(SELECT ${bindValue(firmIds)}::uuid[])`
    : bindValue(firmIds);
  return `(firm_id = ANY (${ids}::uuid[]) OR ${textCondition} AND ${indexPredicate})`;
}
