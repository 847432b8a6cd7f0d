import { openTab, pressButton, pressText } from './actions';

/** Presses a row of the Settings tab. */
export async function openSetting(title: string) {
  await openTab('Settings');
  await pressText(title);
}

export async function openFirm(name: string) {
  await openSetting('Firms');
  await pressText(name);
}

export async function openFirmForm(name: string) {
  await openFirm(name);
  await pressButton('Edit firm');
}
