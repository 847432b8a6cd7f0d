import type { DraftHandlers } from '@kulis/app/src/storage/draftHandler';

export const companyProfileDraftHandlers: DraftHandlers = {
  companyProfileForm: () => ({
    labelKey: 'settings:companyProfile',
    route: { name: 'CompanyProfileForm', params: undefined },
  }),
};
