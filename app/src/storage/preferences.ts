import { throwStorageError } from '@kulis/app/src/api/errors';
import type { AppServices } from '@kulis/app/src/services/appServices';
import {
  type Preferences,
  preferencesChanged,
} from '@kulis/app/src/store/preferencesSlice';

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
  preferences: Preferences,
): Promise<void> {
  store.dispatch(preferencesChanged(preferences));
  await device.keyValueStorage
    .setMany({ [PREFERENCES_KEY]: JSON.stringify(preferences) })
    .catch(throwStorageError);
}
