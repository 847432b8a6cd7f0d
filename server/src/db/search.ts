import { splitSearchTerms } from '@kulis/domain';

/** Returns one LIKE pattern per search term, with the wildcards % and _ escaped. */
export function buildLikePatterns(search: string | undefined): string[] {
  return splitSearchTerms(search ?? '').map(
    term => `%${term.replace(/[\\%_]/g, '\\$&')}%`,
  );
}
