import { screen } from '@testing-library/react-native';

import { pressButton, pressText, typeText } from './actions';

/** Takes the photo of the open form's PhotoField. */
export async function takeFieldPhoto() {
  await pressButton('Camera');
  await pressButton('Take photo');
  await screen.findByRole('button', { name: 'Retake' });
}

export async function typeProjectName(projectName: string) {
  await pressButton('Project');
  await typeText('Search or type a project', projectName);
  await pressText(`Use “${projectName}” without a sale`);
}

/** Opens the form from a list of purchases and fills in the photo and the name. */
export async function startPurchase(itemName: string) {
  await pressButton('New purchase');
  await takeFieldPhoto();
  await typeText('Item name', itemName);
}
