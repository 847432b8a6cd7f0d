import { useScreenQuery } from '@kulis/app/src/api/queryHooks';
import { applyCompanyProfileWrites } from '@kulis/app/src/features/companyProfile/companyProfileForm';
import { createCompanyProfileQuery } from '@kulis/app/src/features/companyProfile/queries';
import { useUserServices } from '@kulis/app/src/services/contexts';
import { usePendingWrites } from '@kulis/app/src/store/hooks';

/** Returns null when the company has no payment term, and undefined until its profile is loaded. */
export function usePaymentTermDays(): number | null | undefined {
  const { data: profile } = useScreenQuery(
    createCompanyProfileQuery(useUserServices().api),
  );
  const writes = usePendingWrites();
  return (
    profile &&
    (applyCompanyProfileWrites(profile, writes).paymentTermDays ?? null)
  );
}
