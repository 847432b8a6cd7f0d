import { Alert } from 'react-native';

import type { Alerts } from '../deviceServices';

export const alerts: Alerts = {
  showAlert({ title, message, buttons }) {
    return new Promise(resolve => {
      Alert.alert(
        title,
        message,
        buttons.map(({ choice, label, style }) => ({
          text: label,
          style,
          onPress: () => resolve(choice),
        })),
        // On Android, Back and a tap outside dismiss the alert.
        { cancelable: true, onDismiss: () => resolve(null) },
      );
    });
  },
};
