import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MATCH_KINDS } from '@kulis/domain';
import { useScreenQuery } from '@kulis/app/src/api/queryHooks';
import { GroupedList } from '@kulis/app/src/components';
import { useToday } from '@kulis/app/src/hooks/useToday';
import { useUserServices } from '@kulis/app/src/services/contexts';

import { createPhotoSearchQuery } from '../queries';
import { RentalMatchRow } from './RentalMatchRow';
import { SearchFallback } from './SearchFallback';

export function RentalMatches({
  photoKey,
}: {
  photoKey: string;
}): ReactElement {
  const { t } = useTranslation('photoSearch');
  const today = useToday();
  const query = useScreenQuery(
    createPhotoSearchQuery(useUserServices(), photoKey),
  );
  const matches = (query.data?.matches ?? []).map(match => ({
    ...match,
    id: match.line.id,
  }));

  return (
    <GroupedList
      groups={MATCH_KINDS.map(matchKind => ({
        key: matchKind,
        title: t(`matchKind.${matchKind}`),
        detail: matchKind === 'bestMatch' ? undefined : t('uncertainMatch'),
        items: matches.filter(match => match.matchKind === matchKind),
      }))}
      renderItem={match => <RentalMatchRow match={match} today={today} />}
      emptyState={
        <SearchFallback
          photoKey={photoKey}
          query={query}
          title={t('noMatchTitle')}
          message={t('noMatchMessage')}
        />
      }
    />
  );
}
