import { screen, waitFor } from '@testing-library/react-native';

import { createTestFirm } from '@kulis/dev/testing/directory/firmFactories';
import { createTestExpense } from '@kulis/dev/testing/expenses/expenseFactories';
import { createTestPurchase } from '@kulis/dev/testing/purchases/purchaseFactories';
import {
  createTestSale,
  createTestWarehouse,
} from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import { openTab, pressButton, pressText, typeText } from '../support/actions';
import { launchSignedIn, restartApp, setAirplaneMode } from '../support/app';
import { saveForm } from '../support/forms';
import { openInvoiceCorrection, openInvoicedList } from '../support/invoices';
import { openSale, openSaleAction } from '../support/sales';
import { expectServerResponse } from '../support/serverState';
import { openFirmForm, openSetting } from '../support/settings';
import { openExpenses } from '../support/summary';

const server = setUpTestServer();

function patchRecord(path, changes) {
  return server.managerClient.patch(path).send(changes).expect(200);
}

/** No refetch can see the effect of action before the phone's write does. */
function runBeforeNextWrite({ network }, action) {
  const defaultInterceptor = network.interceptRequest;
  network.interceptRequest = async ({ method }, forwardRequest) => {
    if (method === 'PATCH' || method === 'PUT') {
      network.interceptRequest = defaultInterceptor;
      await action();
    }
    return forwardRequest();
  };
}

/** changeRecord is what another phone does after this one has cached cachedText. */
const FORMS = [
  {
    title: 'Company profile',
    label: 'VAT rate (%)',
    cachedText: '20',
    storedText: '10',
    createRecord: () => patchRecord('/company-profile', { vatRate: '20' }),
    changeRecord: () => patchRecord('/company-profile', { vatRate: '10' }),
    openForm: () => openSetting('Company profile'),
    getPath: () => '/company-profile',
    expectedBody: { vatRate: '20.00' },
  },
  {
    title: 'Edit firm',
    label: 'Tax office',
    cachedText: 'Şişli',
    storedText: 'Beykoz',
    createRecord: () =>
      createTestFirm(server, { name: 'Ada Yapım', taxOffice: 'Şişli' }),
    changeRecord: ({ id }) =>
      patchRecord(`/firms/${id}`, { taxOffice: 'Beykoz' }),
    openForm: () => openFirmForm('Ada Yapım'),
    getPath: () => '/firms',
    expectedBody: { items: [{ taxOffice: 'Şişli' }] },
  },
  {
    title: 'Edit warehouse',
    label: 'Warehouse name',
    cachedText: 'North',
    storedText: 'South',
    createRecord: () => createTestWarehouse(server, 'North'),
    changeRecord: ({ id }) =>
      patchRecord(`/warehouses/${id}`, { name: 'South' }),
    async openForm() {
      await openSetting('Warehouses');
      await pressText('North');
    },
    getPath: () => '/warehouses',
    expectedBody: { items: [{ name: 'North' }] },
  },
  {
    title: 'Edit expense',
    label: 'Amount',
    cachedText: '100.00',
    storedText: '250.00',
    createRecord: () => createTestExpense(server, { date: '2026-03-05' }),
    changeRecord: ({ id }) => patchRecord(`/expenses/${id}`, { amount: '250' }),
    async openForm() {
      await openExpenses('March 2026');
      await pressText('Rent');
    },
    getPath: () => '/expenses',
    expectedBody: { items: [{ amount: '100.00' }] },
  },
  {
    title: 'Edit purchase',
    label: 'Quantity',
    cachedText: '2',
    storedText: '7',
    createRecord: () => createTestPurchase(server),
    changeRecord: ({ id }) =>
      patchRecord(`/project-purchases/${id}`, { quantity: 7 }),
    async openForm() {
      await openTab('Purchases');
      await pressText('Brass lantern');
    },
    getPath: () => '/project-purchases',
    expectedBody: { items: [{ quantity: 2 }] },
  },
  {
    title: 'Edit sale',
    label: 'Contact',
    cachedText: 'Art director',
    storedText: 'Producer',
    createRecord: () => createTestSale(server, { contactName: 'Art director' }),
    changeRecord: ({ id }) =>
      patchRecord(`/sales/${id}`, { contactName: 'Producer' }),
    openForm: () => openSaleAction('Winter Tale', 'Edit sale'),
    getPath: ({ id }) => `/sales/${id}`,
    expectedBody: { contactName: 'Art director' },
  },
  {
    title: 'Edit line',
    label: 'Unit price',
    cachedText: '99.99',
    storedText: '80.00',
    createRecord: () => createTestSale(server),
    changeRecord: ({ id, lines }) =>
      patchRecord(`/sales/${id}/lines/${lines[1].id}`, { unitPrice: '80' }),
    async openForm() {
      await openSale('Winter Tale');
      await pressText('Oil lamp');
    },
    getPath: ({ id }) => `/sales/${id}`,
    expectedBody: { lines: [{}, { unitPrice: '99.99' }] },
  },
  {
    title: 'Correct approved amount',
    label: 'Approved amount',
    cachedText: '350.00',
    storedText: '375.00',
    createRecord: () => createTestSale(server, { status: 'Approved' }),
    changeRecord: ({ id }) =>
      server.managerClient
        .put(`/sales/${id}/approval`)
        .send({ approvedAmount: '375', expectedApprovedAmount: '350.00' })
        .expect(200),
    openForm: () => openSaleAction('Winter Tale', 'Correct approved amount'),
    getPath: ({ id }) => `/sales/${id}`,
    expectedBody: { approvedAmount: '350.00' },
  },
  {
    title: 'Correct invoice',
    label: 'Amount',
    cachedText: '350.00',
    storedText: '360.00',
    createRecord: () => createTestSale(server, { status: 'Invoiced' }),
    changeRecord: ({ id }) =>
      patchRecord(`/sales/${id}/invoice`, { amount: '360' }),
    async openForm() {
      await openInvoicedList();
      await openInvoiceCorrection('INV-1');
    },
    getPath: ({ id }) => `/sales/${id}`,
    expectedBody: { invoice: { amount: '350.00' } },
  },
];

describe.each(FORMS)('$title', form => {
  const { label, cachedText, storedText } = form;

  async function openStaleFormOffline() {
    const record = await form.createRecord();
    const device = await launchSignedIn(server, 'manager');
    await form.openForm();
    await screen.findByLabelText(label);
    await setAirplaneMode(device, true);
    await form.changeRecord(record);
    await restartApp(server, device);
    await form.openForm();
    expect(await screen.findByLabelText(label)).toHaveDisplayValue(cachedText);
    return device;
  }

  test('an untouched field takes the stored value, which is no unsaved change', async () => {
    const device = await openStaleFormOffline();

    await setAirplaneMode(device, false);

    await waitFor(() =>
      expect(screen.getByLabelText(label)).toHaveDisplayValue(storedText),
    );
    await pressButton('Cancel');
    expect(device.alerts.openAlerts).toEqual([]);
  });

  test('typing the value shown stores it, after the other one has been shown', async () => {
    const record = await form.createRecord();
    const device = await launchSignedIn(server, 'manager');
    await form.openForm();
    await typeText(label, cachedText);
    runBeforeNextWrite(device, () => form.changeRecord(record));

    await pressButton('Save');
    await screen.findByText(/Someone else (has )?changed/);
    await screen.findAllByText(new RegExp(`[ ₺]${storedText}`));
    await saveForm();

    await expectServerResponse(server, form.getPath(record), form.expectedBody);
  });
});
