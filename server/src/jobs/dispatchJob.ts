import { getBusinessDate } from '@kulis/domain';

import type { ServerContext } from '../context';
import { runTransaction } from '../db/transaction';
import { lockSaleDueForDispatch } from '../features/saleWorkflow/dispatchRepository';
import { dispatchSale } from '../features/saleWorkflow/statusService';
import { type PeriodicJob, startPeriodicJob } from './periodicJob';

const DISPATCH_INTERVAL_MS = 60_000;

export function startDispatchJob(context: ServerContext): PeriodicJob {
  return startPeriodicJob({
    name: 'dispatch',
    intervalMs: DISPATCH_INTERVAL_MS,
    logger: context.logger,
    run: () => dispatchDueSales(context),
  });
}

/** Dispatches every sale that is due, each in its own transaction. */
export async function dispatchDueSales(context: ServerContext): Promise<void> {
  let saleId = await dispatchNextDueSale(context);
  while (saleId) {
    context.logger.info({ saleId }, 'Sale dispatched');
    saleId = await dispatchNextDueSale(context);
  }
}

/** Returns the id of the dispatched sale, or undefined when none is due. */
function dispatchNextDueSale({
  pool,
  clock,
  businessTimeZone,
}: ServerContext): Promise<string | undefined> {
  const now = clock.getNow();
  const today = getBusinessDate(now, businessTimeZone);
  return runTransaction(pool, async client => {
    const saleId = await lockSaleDueForDispatch(
      client,
      today,
      businessTimeZone,
    );
    if (saleId) {
      await dispatchSale({ client, user: null, now }, saleId);
    }
    return saleId;
  });
}
