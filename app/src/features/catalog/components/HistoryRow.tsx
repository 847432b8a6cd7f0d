import type { ReactElement } from 'react';

import { Badge, ListRow, PhotoRow } from '@kulis/app/src/components';
import { useAppNavigation } from '@kulis/app/src/navigation/routeParams';
import type { Tone } from '@kulis/app/src/theme';

export interface HistoryRowProps {
  saleId: string;
  title: string;
  subtitle: string;
  value?: string;
  photoKey?: string | null;
  badge?: { label: string; tone: Tone };
}

/** A booking, a price or a loss of an item. It leads to its sale. */
export function HistoryRow({
  saleId,
  title,
  subtitle,
  value,
  photoKey,
  badge,
}: HistoryRowProps): ReactElement {
  const navigation = useAppNavigation();
  const rowProps = {
    title,
    subtitle,
    value,
    children: badge && <Badge {...badge} />,
    onPress: () => navigation.navigate('SaleDetail', { saleId }),
  };
  return photoKey ? (
    <PhotoRow photoKey={photoKey} {...rowProps} />
  ) : (
    <ListRow {...rowProps} />
  );
}
