import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LocalError } from '../api/errors';
import { useAlerts } from '../hooks/useAlerts';
import { useDevice } from '../services/contexts';
import type { PhotoHandler } from './photoOrigin';

interface GalleryImport {
  /** Describes the running import; null when there is none. */
  progressText: string | null;
  /** Passes each chosen photo to onPhoto. One that fails is skipped, and one alert at the end counts those. */
  importFromGallery(): Promise<void>;
}

export function useGalleryImport(
  onPhoto: PhotoHandler,
  { allowsMultiple = false } = {},
): GalleryImport {
  const { t } = useTranslation();
  const { gallery, logger } = useDevice();
  const { showError } = useAlerts();
  const [progressText, setProgressText] = useState<string | null>(null);

  async function importPhoto(temporaryUri: string | null): Promise<void> {
    if (!temporaryUri) {
      throw new LocalError(
        'photo_unreadable',
        'The gallery returned no file for a chosen photo',
      );
    }
    await onPhoto(temporaryUri, { source: 'gallery', addedAtMs: Date.now() });
  }

  function showFailures(errors: unknown[]): void {
    const error = errors.at(-1);
    const isUnreadable =
      error instanceof LocalError && error.code === 'photo_unreadable';
    showError(error, {
      title: t('gallery.notAdded', { count: errors.length }),
      message: isUnreadable ? t('gallery.unreadable') : undefined,
    });
  }

  async function importPhotos(temporaryUris: (string | null)[]): Promise<void> {
    const errors: unknown[] = [];
    for (const [index, temporaryUri] of temporaryUris.entries()) {
      setProgressText(
        t('gallery.progress', {
          position: index + 1,
          photoCount: temporaryUris.length,
        }),
      );
      await importPhoto(temporaryUri).catch(error => {
        logger.warn('Importing a gallery photo failed', error);
        errors.push(error);
      });
    }
    if (errors.length > 0) {
      showFailures(errors);
    }
  }

  async function importFromGallery(): Promise<void> {
    // The picker closes before it has downloaded and copied the selection.
    setProgressText(t('gallery.loading'));
    await gallery.pickPhotos({ allowsMultiple }).then(importPhotos, showError);
    setProgressText(null);
  }

  return { progressText, importFromGallery };
}
