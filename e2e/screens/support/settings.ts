import { openTab, pressText } from './actions';

/** Presses a row of the Settings tab. */
export async function openSetting(title: string) {
  await openTab('Settings');
  await pressText(title);
}
