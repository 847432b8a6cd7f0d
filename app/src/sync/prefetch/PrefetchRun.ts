import { hashKey, type QueryClient } from '@tanstack/react-query';

import {
  DEFAULT_BUSINESS_TIME_ZONE,
  getBusinessDate,
  getMonth,
  MAX_PAGE_SIZE,
  type Page,
  type ReferenceData,
  type SaleHeader,
} from '@kulis/domain';

import type { ApiClient } from '../../api/ApiClient';
import { ApiError, NetworkError } from '../../api/errors';
import { createReferenceDataQuery } from '../../features/directory/queries';
import { createSaleDetailQuery } from '../../features/sales/queries';
import { getCachedSale } from '../../features/sales/saleCache';
import { createKnownItemsQuery } from '../../features/suggestions/queries';
import type { PhotoLoader } from '../../media/PhotoLoader';
import type { UserStore } from '../../store/userStore';
import {
  getCachedActiveSales,
  listPrefetchedPhotoKeys,
  selectFirmIdsToPrefetch,
  selectSalesToPrefetch,
} from './activeSales';
import {
  listManagerQueries,
  listTabQueries,
  type PrefetchQuery,
} from './defaultQueries';

const LIST_MAX_AGE_MS = 60_000;
const KNOWN_ITEMS_MAX_AGE_MS = 60 * 60_000;

export interface PrefetchServices {
  api: ApiClient;
  store: UserStore;
  queryClient: QueryClient;
  photoLoader: PhotoLoader;
}

/** One pass over everything that the user needs offline: one request at a time, and only while no other is active. */
export class PrefetchRun {
  /** The queries that this run fetched or found current. */
  readonly queryHashes = new Set<string>();

  constructor(
    private readonly services: PrefetchServices,
    private readonly isCancelled: () => boolean,
  ) {}

  /** Rejects when the connection is lost or the run is cancelled. */
  async fetchQueries(): Promise<void> {
    const { api } = this.services;
    await this.fetchIfOlder(createReferenceDataQuery(api), LIST_MAX_AGE_MS);
    for (const query of listTabQueries(api)) {
      await this.fetchIfOlder(query, LIST_MAX_AGE_MS);
    }
    const activeSales = await this.fetchActiveHeaders();
    const selectedSales = selectSalesToPrefetch(activeSales);
    await this.fetchChangedSales(selectedSales);
    await this.fetchDeactivatedSales(activeSales);
    await this.fetchManagerQueries();
    for (const firmId of [
      undefined,
      ...selectFirmIdsToPrefetch(selectedSales),
    ]) {
      await this.fetchIfOlder(
        createKnownItemsQuery(api, firmId),
        KNOWN_ITEMS_MAX_AGE_MS,
      );
    }
  }

  /** Also rejects when the phone's storage is full. */
  async downloadThumbnails(): Promise<void> {
    const { queryClient, photoLoader } = this.services;
    const photoKeys = listPrefetchedPhotoKeys(queryClient);
    for (const photoKey of await photoLoader.findMissingThumbnails(photoKeys)) {
      await this.waitForIdleConnection();
      await photoLoader.downloadPhoto(photoKey, 'thumbnail').catch(error => {
        // One file that the server cannot read must not hold up the others.
        if (!(error instanceof ApiError)) {
          throw error;
        }
      });
    }
  }

  private async fetchManagerQueries(): Promise<void> {
    const { api, store, queryClient } = this.services;
    if (!store.getState().session.user?.isManager) {
      return;
    }
    const referenceData = queryClient.getQueryData<ReferenceData>(
      createReferenceDataQuery(api).queryKey,
    );
    const today = getBusinessDate(
      new Date(),
      referenceData?.businessTimeZone ?? DEFAULT_BUSINESS_TIME_ZONE,
    );
    for (const query of listManagerQueries(api, getMonth(today))) {
      await this.fetchIfOlder(query, LIST_MAX_AGE_MS);
    }
  }

  private async fetchActiveHeaders(): Promise<SaleHeader[]> {
    const sales: SaleHeader[] = [];
    let cursor: string | null = null;
    do {
      await this.waitForIdleConnection();
      const page: Page<SaleHeader> = await this.services.api.getJson('/sales', {
        filter: 'active',
        limit: MAX_PAGE_SIZE,
        cursor,
      });
      sales.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor);
    return sales;
  }

  private async fetchChangedSales(sales: SaleHeader[]): Promise<void> {
    const { api, queryClient } = this.services;
    for (const { id, version } of sales) {
      await this.fetchUnlessCurrent(
        createSaleDetailQuery(api, id),
        () => (getCachedSale(queryClient, id)?.version ?? -1) >= version,
      );
    }
  }

  /** A sale that has been returned, cancelled or deleted must not stay open in the offline list. */
  private async fetchDeactivatedSales(
    activeSales: SaleHeader[],
  ): Promise<void> {
    const { api, queryClient } = this.services;
    const activeIds = new Set(activeSales.map(sale => sale.id));
    for (const { id } of getCachedActiveSales(queryClient)) {
      if (!activeIds.has(id)) {
        await this.fetchUnlessCurrent(
          createSaleDetailQuery(api, id),
          () => false,
        );
      }
    }
  }

  private fetchIfOlder(query: PrefetchQuery, maxAgeMs: number): Promise<void> {
    return this.fetchUnlessCurrent(query, () => {
      const state = this.services.queryClient.getQueryState(query.queryKey);
      return Date.now() - (state?.dataUpdatedAt ?? 0) < maxAgeMs;
    });
  }

  /** isCurrent is called after the wait, during which a screen may fetch the same query. */
  private async fetchUnlessCurrent(
    query: PrefetchQuery,
    isCurrent: () => boolean,
  ): Promise<void> {
    const { queryClient } = this.services;
    const { queryKey } = query;
    this.queryHashes.add(hashKey(queryKey));
    await this.waitForIdleConnection();
    if (isCurrent()) {
      return;
    }
    await ('initialPageParam' in query
      ? queryClient.prefetchInfiniteQuery({ ...query, staleTime: 0 })
      : queryClient.prefetchQuery({ ...query, staleTime: 0 }));
    // A screen that opens later still asks the server.
    await queryClient.invalidateQueries({
      queryKey,
      exact: true,
      type: 'inactive',
      refetchType: 'none',
    });
  }

  private async waitForIdleConnection(): Promise<void> {
    const { api, store } = this.services;
    await api.waitUntilIdle();
    if (this.isCancelled() || !store.getState().connection.isOnline) {
      throw new NetworkError('Prefetch is cancelled or offline');
    }
  }
}
