import { splitSearchTerms } from '@kulis/domain';

/** Returns a LIKE pattern for text that contains term, with the wildcards % and _ escaped. */
export function buildLikePattern(term: string): string {
  return `%${term.replace(/[\\%_]/g, '\\$&')}%`;
}

export function buildLikePatterns(search: string | undefined): string[] {
  return splitSearchTerms(search ?? '').map(buildLikePattern);
}
