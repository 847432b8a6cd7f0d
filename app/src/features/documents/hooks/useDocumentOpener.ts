import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DOCUMENT_CONTENT_TYPES, type FileFormat } from '@kulis/domain';
import type { FileRequest } from '@kulis/app/src/api/HttpClient';
import type { StoredFile } from '@kulis/app/src/device/fileServices';
import { useAlerts } from '@kulis/app/src/hooks/useAlerts';
import { useErrorMessage } from '@kulis/app/src/i18n/useErrorMessage';
import { useUserServices } from '@kulis/app/src/services/contexts';

import { retryWhileBusy } from '../exportRequests';

/** fileName is what the recipient sees, and must not contain a path separator. */
export type DocumentSource = {
  fileName: string;
  format: FileFormat;
  /** The export may have changed the sale's status, so a failed download must not read as a failed export. */
  isNewQuote?: boolean;
} & ({ mediaKey: string } | Pick<FileRequest, 'path' | 'query'>);

type OpenMode = 'share' | 'view';

/** "preparing", then the downloaded fraction; null while idle. */
export type DocumentProgress = 'preparing' | number | null;

export interface DocumentOpener {
  progress: DocumentProgress;
  /** Downloads the document and opens the share sheet or the viewer. An error is shown in an alert. */
  openDocument(
    mode: OpenMode,
    prepareSource: () => DocumentSource | Promise<DocumentSource>,
  ): Promise<void>;
}

export function useDocumentOpener(): DocumentOpener {
  const { api, device, localMedia, timing } = useUserServices();
  const { t } = useTranslation('documents');
  const { confirmAction, showError } = useAlerts();
  const getErrorMessage = useErrorMessage();
  const [progress, setProgress] = useState<DocumentProgress>(null);
  const isBusy = useRef(false);

  async function saveDocument(
    source: DocumentSource,
    file: StoredFile,
  ): Promise<void> {
    const localFile =
      'mediaKey' in source && (await localMedia.findPdf(source.mediaKey));
    if (localFile) {
      return device.fileStore.copyFile(localFile, file);
    }
    const location =
      'mediaKey' in source
        ? { path: `/media/${source.mediaKey}` }
        : { path: source.path, query: source.query };
    return retryWhileBusy(timing, () =>
      api.downloadFile({
        method: 'GET',
        ...location,
        file,
        onProgress: setProgress,
      }),
    );
  }

  function confirmRedownload(error: unknown): Promise<boolean> {
    device.logger.error('Downloading an exported quote failed', error);
    return confirmAction({
      title: t('downloadFailed.title'),
      message: t('downloadFailed.message', { reason: getErrorMessage(error) }),
      confirmLabel: t('downloadFailed.retry'),
      cancelLabel: t('downloadFailed.later'),
    });
  }

  async function openSource(
    mode: OpenMode,
    source: DocumentSource,
  ): Promise<void> {
    const file: StoredFile = {
      directory: 'exports',
      fileName: source.fileName,
    };
    try {
      await saveDocument(source, file);
    } catch (error) {
      if (!source.isNewQuote) {
        throw error;
      }
      setProgress(null);
      if (await confirmRedownload(error)) {
        setProgress(0);
        await openSource(mode, source);
      }
      return;
    }
    const contentType = DOCUMENT_CONTENT_TYPES[source.format];
    const { shareSheet } = device;
    (mode === 'share'
      ? shareSheet.shareFile(file, contentType)
      : shareSheet.viewFile(file, contentType)
    ).catch(showError);
  }

  return {
    progress,
    async openDocument(mode, prepareSource) {
      if (isBusy.current) {
        return;
      }
      isBusy.current = true;
      setProgress('preparing');
      try {
        await openSource(mode, await prepareSource());
      } catch (error) {
        showError(error);
      }
      isBusy.current = false;
      setProgress(null);
    },
  };
}
