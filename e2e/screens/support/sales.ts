import { screen } from '@testing-library/react-native';

import { pressButton, pressText } from './actions';
import { chooseMenuAction, findMenuLabels } from './menus';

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
