import { screen } from '@testing-library/react-native';

import { createTestExpense } from '@kulis/dev/testing/expenses/expenseFactories';
import { createTestPurchase } from '@kulis/dev/testing/purchases/purchaseFactories';
import {
  createTestSale,
  createTestWarehouse,
} from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import { openTab, pressText, typeText } from '../support/actions';
import { launchSignedIn, restartApp, setAirplaneMode } from '../support/app';
import { openInvoiceCorrection, openInvoicedList } from '../support/invoices';
import { openSaleAction } from '../support/sales';
import { openSetting } from '../support/settings';
import { openExpenses } from '../support/summary';

const server = setUpTestServer();

// releasedPhone.test.ts follows the links of the other forms.
test.each([
  {
    title: 'Correct invoice',
    label: 'Invoice number',
    createRecord: () => createTestSale(server, { status: 'Invoiced' }),
    async openForm() {
      await openInvoicedList();
      await openInvoiceCorrection('INV-1');
    },
  },
  {
    title: 'Edit purchase',
    label: 'Item name',
    createRecord: () => createTestPurchase(server),
    async openForm() {
      await openTab('Purchases');
      await pressText('Brass lantern');
    },
  },
  {
    title: 'Edit expense in an earlier month',
    label: 'Category',
    createRecord: () => createTestExpense(server, { date: '2026-03-05' }),
    async openForm() {
      await openExpenses('March 2026');
      await pressText('Rent');
    },
  },
  {
    title: 'Edit warehouse',
    label: 'Warehouse name',
    createRecord: () => createTestWarehouse(server, 'North'),
    async openForm() {
      await openSetting('Warehouses');
      await pressText('North');
    },
  },
  {
    title: 'Rent again',
    label: 'Project name',
    createRecord: () => createTestSale(server, { status: 'OnRent' }),
    openForm: () => openSaleAction('Winter Tale', 'Rent again'),
  },
])(
  'Pending changes opens the draft of $title offline',
  async ({ label, createRecord, openForm }) => {
    await createRecord();
    const device = await launchSignedIn(server, 'manager');
    await openForm();
    await typeText(label, 'UNSAVED');
    await setAirplaneMode(device, true);
    await restartApp(server, device);
    await openSetting('Pending changes');

    await pressText('UNSAVED');

    expect(await screen.findByLabelText(label)).toHaveDisplayValue('UNSAVED');
  },
);
