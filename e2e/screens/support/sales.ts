import { screen } from '@testing-library/react-native';

import { createTestSale } from '@kulis/dev/testing/sales/saleFactories';
import type { TestServer } from '@kulis/dev/testing/server/testServer';

import { pressButton, pressText } from './actions';
import { launchSignedIn, setAirplaneMode } from './app';
import { chooseMenuAction, findMenuLabels } from './menus';
import { deleteRemoteLine } from './serverState';

/** Opens Sale detail from the sales list. */
export async function openSale(projectName: string) {
  await pressText(projectName);
  await screen.findByRole('button', { name: 'More actions' });
}

/** Runs an action of the open Sale detail, whether it is a button, in the menu or under Documents. */
export async function chooseSaleAction(label: string) {
  await screen.findByRole('button', { name: 'More actions' });
  if (screen.queryByLabelText(label)) {
    return pressButton(label);
  }
  await pressButton('More actions');
  if (!(await findMenuLabels()).includes(label)) {
    await chooseMenuAction('Documents…');
  }
  await chooseMenuAction(label);
}

/** Opens Sale detail from the sales list and runs one of its actions. */
export async function openSaleAction(projectName: string, label: string) {
  await openSale(projectName);
  await chooseSaleAction(label);
}

/** Opens a Draft whose queued Mark sent is rejected, because a colleague has changed its total. */
export async function launchSaleWithRejectedWrite(server: TestServer) {
  const sale = await createTestSale(server);
  const device = await launchSignedIn(server);
  await openSale(sale.projectName);
  await setAirplaneMode(device, true);
  await chooseSaleAction('Mark sent');
  await screen.findByText('Quote sent');
  await deleteRemoteLine(server, sale.lines[0]);
  await setAirplaneMode(device, false);
  await screen.findByText('1 change was not saved');
  return device;
}
