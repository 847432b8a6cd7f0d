import { formatTimestamp, type IsoTimestamp } from '@kulis/domain';

import { useLanguage } from '../i18n/useFormatters';
import { useBusinessTimeZone } from './useToday';

export function useTimestampFormatter(): (timestamp: IsoTimestamp) => string {
  const language = useLanguage();
  const timeZone = useBusinessTimeZone();
  return timestamp => formatTimestamp(timestamp, language, timeZone);
}
