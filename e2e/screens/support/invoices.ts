import { fireEvent, screen } from '@testing-library/react-native';

import type { FakeDevice } from '@kulis/dev/testing/device/FakeDevice';
import { createPdfBytes } from '@kulis/dev/testing/media/mediaFactories';
import { createTestSale } from '@kulis/dev/testing/sales/saleFactories';
import type { TestServer } from '@kulis/dev/testing/server/testServer';

import {
  openTab,
  pressAlertButton,
  pressButton,
  pressButtonWithoutWaiting,
  pressText,
  typeText,
  waitUntilTextDisappears,
} from './actions';
import { launchSignedIn } from './app';
import { chooseMenuAction } from './menus';

export async function selectSegment(name: 'Awaiting' | 'Invoiced') {
  await fireEvent.press(await screen.findByRole('tab', { name }));
}

export async function openInvoicedList() {
  await openTab('Invoices');
  await selectSegment('Invoiced');
}

export async function launchInvoicedList(
  server: TestServer,
  username = 'manager',
) {
  const device = await launchSignedIn(server, username);
  await openInvoicedList();
  return device;
}

/** Opens the form of an invoice from the Invoiced list. */
export async function openInvoiceCorrection(invoiceNo: string) {
  await pressButton(`Actions for invoice ${invoiceNo}`);
  await chooseMenuAction('Correct invoice');
}

export async function pickPdf(
  device: FakeDevice,
  name: string,
  content = createPdfBytes(),
) {
  device.documentSelection = { name, content };
  await pressButton(/^(Attach|Replace) PDF$/);
}

export async function fillInvoiceForm(device: FakeDevice, invoiceNo: string) {
  await typeText('Invoice number', invoiceNo);
  await pickPdf(device, 'invoice.pdf');
  await screen.findByText('invoice.pdf');
}

/** Presses Save, confirms, and waits until the form has closed. */
export async function saveInvoice(device: FakeDevice) {
  await pressButtonWithoutWaiting('Save');
  await pressAlertButton(device, 'Save invoice');
  await waitUntilTextDisappears('Invoice number');
}

/** Opens the invoice form of a Returned sale as a manager, and fills it in with KLS-15. */
export async function launchFilledInvoiceForm(server: TestServer) {
  const sale = await createTestSale(server, { status: 'Returned' });
  const device = await launchSignedIn(server, 'manager');
  await openTab('Invoices');
  await pressText('Winter Tale');
  await fillInvoiceForm(device, 'KLS-15');
  return { sale, device };
}
