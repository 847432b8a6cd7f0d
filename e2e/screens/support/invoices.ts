import { fireEvent, screen } from '@testing-library/react-native';

import type { FakeDevice } from '@kulis/dev/testing/device/FakeDevice';
import { createPdfBytes } from '@kulis/dev/testing/media/mediaFactories';

import {
  pressAlertButton,
  pressButton,
  pressButtonWithoutWaiting,
  typeText,
  waitUntilTextDisappears,
} from './actions';

export async function selectSegment(name: 'Awaiting' | 'Invoiced') {
  await fireEvent.press(await screen.findByRole('tab', { name }));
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
