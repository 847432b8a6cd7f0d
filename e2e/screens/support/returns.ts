import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { ReturnLineInput, SaleDetail } from '@kulis/domain';
import { uploadTestPhoto } from '@kulis/dev/testing/media/mediaFactories';
import {
  createTestSale,
  fetchSale,
  type TestSaleOptions,
} from '@kulis/dev/testing/sales/saleFactories';
import type { TestServer } from '@kulis/dev/testing/server/testServer';

import { pressButton, typeText, waitUntilTextDisappears } from './actions';
import { launchSignedIn } from './app';
import { openSaleAction } from './sales';

const QUANTITIES = { 'Velvet cape': 2, 'Oil lamp': 1, 'Tea glass': 10 };

/** Creates the OnRent sale "Winter Tale" with 2 velvet capes, 1 oil lamp and 10 tea glasses, each with a photo. */
export async function createRental(
  server: TestServer,
  options: TestSaleOptions = {},
) {
  const photoKey = await uploadTestPhoto(server);
  const lines = Object.entries(QUANTITIES).map(([itemName, quantity]) => ({
    itemName,
    quantity,
    unitPrice: '10.00',
    photoKey,
  }));
  return createTestSale(server, { status: 'OnRent', lines, ...options });
}

/** Saves return lines, given by item name, as the manager on another phone. */
export async function saveRemoteReturn(
  server: TestServer,
  sale: SaleDetail,
  results: Record<string, Partial<ReturnLineInput>>,
) {
  const lines = sale.lines
    .filter(({ itemName }) => itemName in results)
    .map(({ id, itemName, quantity }) => ({
      saleLineId: id,
      returnedQty: quantity,
      condition: 'ok',
      ...results[itemName],
    }));
  await server.managerClient
    .patch(`/sales/${sale.id}/return-check`)
    .send({ lines })
    .expect(200);
}

/** Returns the server's return lines by item name. */
export async function fetchReturnLines(server: TestServer, saleId: string) {
  const { lines, returnCheck } = await fetchSale(server, saleId);
  return Object.fromEntries(
    (returnCheck?.lines ?? []).map(line => [
      lines.find(({ id }) => id === line.saleLineId).itemName,
      line,
    ]),
  );
}

export async function launchReturnCheck(
  server: TestServer,
  action = 'Start return',
) {
  const device = await launchSignedIn(server);
  await openSaleAction('Winter Tale', action);
  await screen.findByRole('progressbar');
  return device;
}

export function findLineCheckbox(itemName: string) {
  return screen.findByRole('checkbox', { name: `${itemName} is back` });
}

export async function toggleLine(itemName: string) {
  await fireEvent.press(await findLineCheckbox(itemName));
}

/** Presses the button that shows the line's name above its result. */
export function pressLine(itemName: string) {
  return pressButton(new RegExp(`^${itemName}`));
}

export async function pressRadio(name: string) {
  // "Missing" is both a condition and, below it, an answer about the remainder.
  await fireEvent.press(
    (await screen.findAllByRole('radio', { name: new RegExp(name) })).at(-1),
  );
}

export async function submitLineForm() {
  await pressButton('Done');
  await waitFor(() => expect(screen.queryByLabelText('Note')).toBeNull());
}

export async function markLine(
  itemName: string,
  condition: 'OK' | 'Damaged' | 'Missing',
  note = '',
) {
  await pressLine(itemName);
  await pressRadio(condition);
  await typeText('Note', note);
  await submitLineForm();
}

/** Presses Save and waits for the return list. */
export async function saveReturn() {
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Share return report' });
}

export async function photographLine(itemName: string) {
  await pressButton('Take photo');
  await pressLine(itemName);
}

/** Like saveReturn, and waits until the server has the save. */
export async function sendReturn() {
  await saveReturn();
  await waitUntilTextDisappears('Pending');
}
