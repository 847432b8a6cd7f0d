import type { Router } from 'express';

import type { ServerContext } from './context';
import { registerAccountRoutes } from './features/accounts/routes';
import {
  registerBackupRoutes,
  setRestoreHeader,
} from './features/backups/routes';
import { registerCompanyProfileRoutes } from './features/companyProfile/routes';
import { registerDirectoryRoutes } from './features/directory/routes';
import { registerDocumentRoutes } from './features/documents/routes';
import { registerExpenseRoutes } from './features/expenses/routes';
import { registerHealthRoutes } from './features/health/routes';
import { registerInvoiceRoutes } from './features/invoices/routes';
import { registerItemRoutes } from './features/items/routes';
import { registerMediaRoutes } from './features/media/routes';
import { registerProjectRoutes } from './features/projects/routes';
import { registerPurchaseRoutes } from './features/purchases/routes';
import { registerReturnRoutes } from './features/returns/routes';
import { registerSaleHistoryRoutes } from './features/saleHistory/routes';
import { registerSaleLineRoutes } from './features/saleLines/routes';
import { registerSaleNoteRoutes } from './features/saleNotes/routes';
import { registerSaleListRoutes } from './features/sales/routes';
import { registerDeliveryRoutes } from './features/saleWorkflow/deliveryRoutes';
import { registerSaleWorkflowRoutes } from './features/saleWorkflow/routes';
import { registerSignatureRoutes } from './features/signatures/routes';
import { registerSuggestionRoutes } from './features/suggestions/routes';
import { registerSummaryRoutes } from './features/summary/routes';
import {
  requireAccessToken,
  requirePermanentPassword,
} from './http/authentication';

/** All features share one router: Express defers to the next event loop turn whenever it leaves a nested one. */
export function registerRoutes(router: Router, context: ServerContext): void {
  registerHealthRoutes(router, context);
  registerAccountRoutes(router, context);

  router.use(requireAccessToken(context), requirePermanentPassword);
  router.use(setRestoreHeader(context));

  registerSaleListRoutes(router, context);
  registerSaleWorkflowRoutes(router, context);
  registerDeliveryRoutes(router, context);
  registerSaleLineRoutes(router, context);
  registerSaleHistoryRoutes(router, context);
  registerSaleNoteRoutes(router, context);
  registerSignatureRoutes(router, context);
  registerReturnRoutes(router, context);
  registerInvoiceRoutes(router, context);
  registerDocumentRoutes(router, context);
  registerMediaRoutes(router, context);
  registerItemRoutes(router, context);
  registerSuggestionRoutes(router, context);
  registerDirectoryRoutes(router, context);
  registerProjectRoutes(router, context);
  registerPurchaseRoutes(router, context);
  registerExpenseRoutes(router, context);
  registerSummaryRoutes(router, context);
  registerCompanyProfileRoutes(router, context);
  registerBackupRoutes(router, context);
}
