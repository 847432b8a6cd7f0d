import type { CompanyProfile, CompanyProfileChanges } from '@kulis/domain';
import { listAllQueryKeys, QUERY_ROOTS } from '@kulis/app/src/api/queryKeys';
import { storeProfileReferences } from '@kulis/app/src/features/directory/referenceDataCache';
import {
  buildUpdateRequest,
  createRecordTarget,
  setUpdateExpectations,
  type WriteHandlers,
} from '@kulis/app/src/sync/writeHandler';

export interface CompanyProfileOperation {
  type: 'updateCompanyProfile';
  body: CompanyProfileChanges;
}

/** The profile is a single record without an id. */
export const COMPANY_PROFILE_ID = 'companyProfile';

export const companyProfileWriteHandlers: WriteHandlers<CompanyProfileOperation> =
  {
    updateCompanyProfile: {
      labelKey: 'companyProfile:writes.updateCompanyProfile',
      icon: 'domain',
      getTarget: ({ body }) => ({
        ...createRecordTarget('companyProfile', COMPANY_PROFILE_ID, [
          body.logoKey,
        ]),
        // An earlier approval must still get the earlier rate.
        awaitedPartitionType: body.vatRate === undefined ? undefined : 'sale',
      }),
      buildRequest: ({ body }) => buildUpdateRequest('/company-profile', body),
      storeResponse(queryClient, _operation, profile: CompanyProfile) {
        queryClient.setQueryData([QUERY_ROOTS.companyProfile], profile);
        storeProfileReferences(queryClient, profile);
      },
      listAffectedQueryKeys: listAllQueryKeys,
      getEditRoute: () => ({ name: 'CompanyProfileForm', params: undefined }),
      setExpectedValues: setUpdateExpectations,
    },
  };
