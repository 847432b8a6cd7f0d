import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { QuoteFile } from '@kulis/domain';
import {
  EmptyState,
  GroupedList,
  Icon,
  IconTile,
  ListRow,
  ScreenLayout,
} from '@kulis/app/src/components';
import { useVatLabel } from '@kulis/app/src/features/directory/hooks/useVatLabel';
import { useSaleLog } from '@kulis/app/src/features/saleHistory/hooks/useSaleLog';
import { useSale } from '@kulis/app/src/features/sales/hooks/useSale';
import { useTimestampFormatter } from '@kulis/app/src/hooks/useTimestampFormatter';
import { useFormatters } from '@kulis/app/src/i18n/useFormatters';
import type { ScreenProps } from '@kulis/app/src/navigation/routeParams';

import { DocumentProgressOverlay } from '../components/DocumentProgressOverlay';
import { useDocumentOpener } from '../hooks/useDocumentOpener';

const FORMAT_ICONS = {
  pdf: { name: 'file-pdf-box', tone: 'red' },
  xlsx: { name: 'file-table-outline', tone: 'green' },
} as const;

export function QuoteFilesScreen({
  route,
}: ScreenProps<'QuoteFiles'>): ReactElement {
  const { t } = useTranslation('documents');
  const formatTimestamp = useTimestampFormatter();
  const { formatMoney } = useFormatters();
  const addVatLabel = useVatLabel(useSale(route.params.saleId).sale);
  const { progress, openDocument } = useDocumentOpener();
  const { items: files, query } = useSaleLog<QuoteFile>(
    route.params.saleId,
    'quote-files',
  );
  const revisions = [...new Set(files.map(file => file.revision))];
  const groups = revisions.map(revision => {
    const items = files.filter(file => file.revision === revision);
    const amount = formatMoney(items[0].agreedAmount ?? items[0].quoteTotal);
    return {
      key: String(revision),
      title: t('revision', { revision }),
      detail: revision === revisions[0] ? addVatLabel(amount) : amount,
      items,
    };
  });

  function shareFile({ fileKey, fileName, format }: QuoteFile): Promise<void> {
    return openDocument('share', () => ({
      mediaKey: fileKey,
      fileName,
      format,
    }));
  }

  return (
    <ScreenLayout title={t('quoteFiles')}>
      <GroupedList
        groups={groups}
        query={query}
        renderItem={file => (
          <ListRow
            leading={<IconTile {...FORMAT_ICONS[file.format]} />}
            title={`${t(`format.${file.format}`)} · ${t(`language.${file.language}`)}`}
            subtitle={formatTimestamp(file.createdAt)}
            trailing={<Icon name="export-variant" size={22} />}
            onPress={() => shareFile(file)}
          />
        )}
        emptyState={
          <EmptyState
            icon="file-document-outline"
            tone="neutral"
            title={t('noFiles')}
            message={t('noFilesHint')}
          />
        }
      />
      <DocumentProgressOverlay progress={progress} />
    </ScreenLayout>
  );
}
