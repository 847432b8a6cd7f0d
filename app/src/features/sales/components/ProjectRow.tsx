import type { ReactElement } from 'react';

import { IconTile, ListRow } from '@kulis/app/src/components';
import { useFormatters } from '@kulis/app/src/i18n/useFormatters';
import { useAppNavigation } from '@kulis/app/src/navigation/routeParams';

import type { LocalProject } from '../localProjects';

interface ProjectRowProps {
  project: LocalProject;
  /** Defaults to the date of the latest delivery. */
  subtitle?: string;
}

export function ProjectRow({
  project,
  subtitle,
}: ProjectRowProps): ReactElement {
  const navigation = useAppNavigation();
  const { formatDate } = useFormatters();
  return (
    <ListRow
      leading={<IconTile name="movie-open-outline" tone="violet" />}
      title={project.projectName}
      subtitle={subtitle ?? formatDate(project.deliveryDate)}
      onPress={() => navigation.push('Project', { saleId: project.id })}
    />
  );
}
