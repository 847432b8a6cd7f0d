import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import type { SaleLine } from '@kulis/domain';
import { useAppSelector } from '@kulis/app/src/store/hooks';

import { buildLineStates, type LineState } from '../lineStates';
import {
  findLineDrafts,
  findUnlinkedPhotos,
  listChangedLineIds,
  type UnlinkedPhoto,
} from '../returnDrafts';
import type { ReturnScope } from '../returnScope';

export function useChangeCount(...saleIds: string[]): number {
  return useAppSelector(
    state => listChangedLineIds(state.drafts, ...saleIds).length,
  );
}

export function useUnlinkedPhotos(...saleIds: string[]): UnlinkedPhoto[] {
  return useAppSelector(
    state => findUnlinkedPhotos(state.drafts, ...saleIds),
    shallowEqual,
  );
}

export function useLineStates(
  { saleIds, savedLines }: ReturnScope,
  lines: SaleLine[],
): LineState[] {
  const lineDrafts = useAppSelector(
    state => findLineDrafts(state.drafts, ...saleIds),
    shallowEqual,
  );
  return useMemo(
    () => buildLineStates(lines, savedLines, lineDrafts),
    [lines, savedLines, lineDrafts],
  );
}

/** Returns a text such as "3 changes not saved yet · 1 photo to link"; an empty one when the return has no draft. */
export function useUnsavedText(...saleIds: string[]): string {
  const { t } = useTranslation('returns');
  const changeCount = useChangeCount(...saleIds);
  const photoCount = useUnlinkedPhotos(...saleIds).length;
  return [
    ...(changeCount > 0 ? [t('unsaved', { count: changeCount })] : []),
    ...(photoCount > 0 ? [t('unlinkedPhotos', { count: photoCount })] : []),
  ].join(' · ');
}
