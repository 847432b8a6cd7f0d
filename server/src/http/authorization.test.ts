import {
  createTestClient,
  createTestUser,
} from '@kulis/dev/testing/accounts/testUsers';
import { sendExampleRequest } from '@kulis/dev/testing/api/exampleRequests';
import { listRegisteredRoutes } from '@kulis/dev/testing/api/registeredRoutes';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import { disableUser } from '../features/accounts/administrationService';

const ACCESS_LEVELS = [
  {
    name: 'anyone',
    outcomes: {
      anonymous: 'allowed',
      disabled: 'allowed',
      temporaryPassword: 'allowed',
      staff: 'allowed',
      manager: 'allowed',
    },
    routes: ['GET /health', 'POST /auth/login', 'POST /auth/refresh'],
  },
  {
    name: 'any active account',
    outcomes: {
      anonymous: 'unauthenticated',
      disabled: 'disabled',
      temporaryPassword: 'allowed',
      staff: 'allowed',
      manager: 'allowed',
    },
    routes: ['POST /auth/change-password', 'POST /auth/logout'],
  },
  {
    name: 'staff and managers',
    outcomes: {
      anonymous: 'unauthenticated',
      disabled: 'disabled',
      temporaryPassword: 'password_change_required',
      staff: 'allowed',
      manager: 'allowed',
    },
    routes: [
      'GET /reference-data',
      'GET /sales',
      'GET /sale-counts',
      'POST /sales',
      'GET /sales/{saleId}',
      'PATCH /sales/{saleId}',
      'DELETE /sales/{saleId}',
      'POST /sales/{saleId}/mark-sent',
      'POST /sales/{saleId}/dispatch',
      'POST /sales/{saleId}/cancel',
      'PUT /sales/{saleId}/dispatched-quantities',
      'POST /sales/{saleId}/extension',
      'POST /sales/{saleId}/lines',
      'PATCH /sales/{saleId}/lines/{saleLineId}',
      'DELETE /sales/{saleId}/lines/{saleLineId}',
      'PATCH /sales/{saleId}/lines',
      'PUT /sales/{saleId}/line-order',
      'PATCH /sales/{saleId}/return-check',
      'GET /sales/{saleId}/history',
      'POST /sales/{saleId}/signatures',
      'POST /sales/{saleId}/notes',
      'DELETE /sales/{saleId}/notes/{noteId}',
      'POST /sales/{saleId}/quote',
      'GET /sales/{saleId}/quote-files',
      'POST /sales/{saleId}/handover-note',
      'POST /sales/{saleId}/return-report',
      'GET /invoices/awaiting',
      'GET /invoices',
      'GET /invoices/{invoiceId}',
      'POST /media',
      'GET /media/{key}',
      'GET /photo-details',
      'GET /items',
      'GET /items/{itemId}',
      'POST /items/availability',
      'GET /known-items',
      'POST /suggest/item-name',
      'POST /suggest/return-match',
      'POST /suggest/sales-by-photo',
      'GET /projects',
      'POST /sales/{saleId}/outstanding-report',
      'PATCH /sales/{saleId}/project',
      'GET /project-purchases',
      'POST /project-purchases',
      'PATCH /project-purchases/{purchaseId}',
      'DELETE /project-purchases/{purchaseId}',
    ],
  },
  {
    name: 'managers only',
    outcomes: {
      anonymous: 'unauthenticated',
      disabled: 'disabled',
      temporaryPassword: 'password_change_required',
      staff: 'manager_required',
      manager: 'allowed',
    },
    routes: [
      'PUT /sales/{saleId}/approval',
      'POST /sales/{saleId}/direct-approval',
      'POST /sales/{saleId}/postponement',
      'POST /sales/{saleId}/invoice',
      'PATCH /sales/{saleId}/invoice',
      'DELETE /invoices/{invoiceId}',
      'POST /invoices/{invoiceId}/payments',
      'DELETE /invoices/{invoiceId}/payments/{paymentId}',
      'GET /receivables',
      'PATCH /items/{itemId}',
      'POST /items/{itemId}/merge',
      'DELETE /items/{itemId}/photos/{key}',
      'GET /expenses',
      'POST /expenses',
      'PATCH /expenses/{expenseId}',
      'DELETE /expenses/{expenseId}',
      'GET /expense-categories',
      'GET /summary',
      'GET /summary/year',
      'GET /summary/workbook',
      'GET /summary/invoice-pdfs',
      'GET /warehouses',
      'POST /warehouses',
      'PATCH /warehouses/{warehouseId}',
      'DELETE /warehouses/{warehouseId}',
      'GET /firms',
      'POST /firms',
      'PATCH /firms/{firmId}',
      'POST /firms/{firmId}/merge',
      'GET /firms/{firmId}/statement',
      'DELETE /firms/{firmId}',
      'GET /company-profile',
      'PATCH /company-profile',
      'GET /backup-status',
    ],
  },
];

const server = setUpTestServer();

async function createManagerClient(user) {
  return createTestClient(
    server,
    await createTestUser(server, { ...user, isManager: true }),
  );
}

/** The request has no body and unknown ids, so an allowed caller may get 404 or 422. */
async function getOutcome(client, route) {
  const { status, body } = await sendExampleRequest(client, {
    route,
    placeholders: {},
  });
  return [200, 204, 404, 422].includes(status) ? 'allowed' : body.code;
}

test('the table covers exactly the registered routes', () => {
  expect(ACCESS_LEVELS.flatMap(level => level.routes).sort()).toEqual(
    listRegisteredRoutes(server.context),
  );
});

describe.each(ACCESS_LEVELS)('open to $name', ({ outcomes, routes }) => {
  test.each(routes)('%s', async route => {
    const temporaryClient = await createManagerClient({
      username: 'new',
      mustChangePassword: true,
    });
    const disabledClient = await createManagerClient({ username: 'former' });
    await disableUser(server.context.pool, 'former');

    expect({
      anonymous: await getOutcome(server.anonymousClient, route),
      disabled: await getOutcome(disabledClient, route),
      temporaryPassword: await getOutcome(temporaryClient, route),
      staff: await getOutcome(server.staffClient, route),
      manager: await getOutcome(server.managerClient, route),
    }).toEqual(outcomes);
  });
});
