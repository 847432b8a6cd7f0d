import {
  foldName,
  MAX_PAGE_SIZE,
  type Project,
  type SaleHeader,
} from '@kulis/domain';
import type { ApiClient } from '@kulis/app/src/api/ApiClient';
import { createCompleteListQuery } from '@kulis/app/src/api/completeLists';
import { createListQuery, type ListQuery } from '@kulis/app/src/api/pagedLists';
import { QUERY_ROOTS } from '@kulis/app/src/api/queryKeys';

// A firm without an id is not on the server yet, so its queries are disabled.

export function createProjectSalesQuery(
  api: ApiClient,
  firmId: string | null,
  projectName: string,
): ListQuery<SaleHeader> {
  return {
    ...createCompleteListQuery<SaleHeader>(
      api,
      QUERY_ROOTS.saleList,
      '/sales',
      {
        firmId: firmId ?? '',
        projectName: foldName(projectName),
      },
    ),
    enabled: firmId !== null,
  };
}

export function createFirmProjectsQuery(
  api: ApiClient,
  firmId: string | null,
): ListQuery<Project> {
  return {
    ...createCompleteListQuery<Project>(
      api,
      QUERY_ROOTS.projectList,
      '/projects',
      {
        firmId: firmId ?? '',
      },
    ),
    enabled: firmId !== null,
  };
}

/** The latest projects of all firms, for the sale form's suggestions offline. */
export function createRecentProjectsQuery(api: ApiClient): ListQuery<Project> {
  return createListQuery(api, QUERY_ROOTS.projectList, '/projects', {
    limit: MAX_PAGE_SIZE,
  });
}
