import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile, ListRow } from '@kulis/app/src/components';
import type { LocalSale } from '@kulis/app/src/features/sales/localSale';
import { useAppNavigation } from '@kulis/app/src/navigation/routeParams';

export function NotesLink({ sale }: { sale: LocalSale }): ReactElement {
  const { t } = useTranslation('saleNotes');
  const navigation = useAppNavigation();
  return (
    <ListRow
      leading={<IconTile name="note-text-outline" tone="violet" />}
      title={t('title')}
      value={String(sale.notes?.length ?? 0)}
      onPress={() => navigation.navigate('SaleNotes', { saleId: sale.id })}
    />
  );
}

export function AddNoteRow({ saleId }: { saleId: string }): ReactElement {
  const { t } = useTranslation('saleNotes');
  const navigation = useAppNavigation();
  return (
    <ListRow
      leading={<IconTile name="note-plus-outline" tone="violet" />}
      title={t('add')}
      onPress={() => navigation.navigate('SaleNoteForm', { saleId })}
    />
  );
}
