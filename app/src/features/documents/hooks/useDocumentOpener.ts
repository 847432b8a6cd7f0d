import { useRef, useState } from 'react';

import { DOCUMENT_CONTENT_TYPES, type DocumentFormat } from '@kulis/domain';
import type { FileRequest } from '@kulis/app/src/api/HttpClient';
import type { StoredFile } from '@kulis/app/src/device/fileServices';
import { useAlerts } from '@kulis/app/src/hooks/useAlerts';
import { useUserServices } from '@kulis/app/src/services/contexts';

/** fileName is what the recipient sees, and must not contain a path separator. */
export type DocumentSource = { fileName: string; format: DocumentFormat } & (
  { mediaKey: string } | Pick<FileRequest, 'path' | 'query'>
);

/** "preparing", then the downloaded fraction; null while idle. */
export type DocumentProgress = 'preparing' | number | null;

export interface DocumentOpener {
  progress: DocumentProgress;
  /** Downloads the document and opens the share sheet or the viewer. An error is shown in an alert. */
  openDocument(
    mode: 'share' | 'view',
    prepareSource: () => DocumentSource | Promise<DocumentSource>,
  ): Promise<void>;
}

export function useDocumentOpener(): DocumentOpener {
  const { api, device, localMedia } = useUserServices();
  const { showError } = useAlerts();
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
    return api.downloadFile({
      method: 'GET',
      ...location,
      file,
      onProgress: setProgress,
    });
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
        const source = await prepareSource();
        const file: StoredFile = {
          directory: 'exports',
          fileName: source.fileName,
        };
        await saveDocument(source, file);
        const contentType = DOCUMENT_CONTENT_TYPES[source.format];
        const { shareSheet } = device;
        (mode === 'share'
          ? shareSheet.shareFile(file, contentType)
          : shareSheet.viewFile(file, contentType)
        ).catch(showError);
      } catch (error) {
        showError(error);
      }
      isBusy.current = false;
      setProgress(null);
    },
  };
}
