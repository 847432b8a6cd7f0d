import { Linking } from 'react-native';

import type { Dialer } from '../deviceServices';

export const dialer: Dialer = {
  dialNumber: number => Linking.openURL(`tel:${number}`),
};
