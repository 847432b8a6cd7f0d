import type { ReactElement } from 'react';

import { Badge } from '@kulis/app/src/components';

import type { AvailabilityWarning } from '../hooks/useAvailability';

export function AvailabilityBadge({
  label,
  isOverbooked,
}: AvailabilityWarning): ReactElement {
  return <Badge tone={isOverbooked ? 'red' : 'amber'} label={label} />;
}
