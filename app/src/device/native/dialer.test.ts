import { Linking } from 'react-native';

import { dialer } from './dialer';

test('dialNumber opens a tel URL', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();

  await dialer.dialNumber('+905321112233');

  expect(openUrl).toHaveBeenCalledWith('tel:+905321112233');
});
