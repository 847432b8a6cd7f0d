import { throwStorageError } from '../api/errors';
import type { AppServices } from '../services/appServices';
import {
  type Preferences,
  preferencesChanged,
} from '../store/preferencesSlice';

const PREFERENCES_KEY = 'preferences.v1';

type PreferenceServices = Pick<AppServices, 'device' | 'store'>;

export async function restorePreferences({
  device,
  store,
}: PreferenceServices): Promise<void> {
  const { [PREFERENCES_KEY]: storedPreferences } =
    await device.keyValueStorage.getMany([PREFERENCES_KEY]);
  if (storedPreferences) {
    store.dispatch(preferencesChanged(JSON.parse(storedPreferences)));
  }
}

export async function savePreferences(
  { device, store }: PreferenceServices,
  changes: Partial<Preferences>,
): Promise<void> {
  store.dispatch(preferencesChanged(changes));
  await device.keyValueStorage
    .setMany({
      [PREFERENCES_KEY]: JSON.stringify(store.getState().preferences),
    })
    .catch(throwStorageError);
}
