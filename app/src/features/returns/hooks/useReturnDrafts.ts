import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { indexReturnLines } from '@kulis/domain';
import type { LocalSale } from '@kulis/app/src/features/sales/localSale';
import { useAppSelector } from '@kulis/app/src/store/hooks';

import {
  buildLineStates,
  countChangedLines,
  findLineDrafts,
  findUnlinkedPhotos,
  type LineDraft,
  type LineState,
  type UnlinkedPhoto,
} from '../returnDrafts';

function useLineDrafts(saleId: string): LineDraft[] {
  return useAppSelector(
    state => findLineDrafts(state.drafts, saleId),
    shallowEqual,
  );
}

export function useChangeCount(saleId: string): number {
  return useAppSelector(state => countChangedLines(state.drafts, saleId));
}

export function useUnlinkedPhotos(saleId: string): UnlinkedPhoto[] {
  return useAppSelector(
    state => findUnlinkedPhotos(state.drafts, saleId),
    shallowEqual,
  );
}

export function useLineStates({
  id,
  lines,
  returnCheck,
}: LocalSale): LineState[] {
  const lineDrafts = useLineDrafts(id);
  return useMemo(
    () => buildLineStates(lines, indexReturnLines(returnCheck), lineDrafts),
    [lines, returnCheck, lineDrafts],
  );
}

/** Returns a text such as "3 changes not saved yet · 1 photo to link"; an empty one when the return has no draft. */
export function useUnsavedText(saleId: string): string {
  const { t } = useTranslation('returns');
  const changeCount = useChangeCount(saleId);
  const photoCount = useUnlinkedPhotos(saleId).length;
  return [
    ...(changeCount > 0 ? [t('unsaved', { count: changeCount })] : []),
    ...(photoCount > 0 ? [t('unlinkedPhotos', { count: photoCount })] : []),
  ].join(' · ');
}
