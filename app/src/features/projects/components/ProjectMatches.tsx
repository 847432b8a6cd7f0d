import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { getProjectKey, matchesSearch, type SaleState } from '@kulis/domain';
import { ListSection } from '@kulis/app/src/components';
import { ProjectRow } from '@kulis/app/src/features/sales/components/ProjectRow';
import { groupItems } from '@kulis/app/src/utils/collections';

const MAX_PROJECT_COUNT = 3;

interface ProjectMatchesProps {
  /** The results of the search. */
  sales: SaleState[];
  search: string;
}

/** The projects that a search names. One with a single result is left to that sale's own row. */
export function ProjectMatches({
  sales,
  search,
}: ProjectMatchesProps): ReactElement | null {
  const { t } = useTranslation('projects');
  const projects = useMemo(
    () =>
      [...groupItems(sales, getProjectKey).values()]
        .filter(projectSales => projectSales.length > 1)
        .map(([sale]) => sale)
        .filter(sale =>
          matchesSearch(`${sale.firmName} ${sale.projectName}`, search),
        )
        .slice(0, MAX_PROJECT_COUNT),
    [sales, search],
  );
  if (projects.length === 0) {
    return null;
  }
  return (
    <ListSection title={t('searchResults')}>
      {projects.map(project => (
        <ProjectRow
          key={project.id}
          project={project}
          subtitle={project.firmName}
        />
      ))}
    </ListSection>
  );
}
