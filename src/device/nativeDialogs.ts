import { Alert, type AlertButton } from 'react-native';

import type { Dialogs } from './dialogs';

export const nativeDialogs: Dialogs = {
  showDialog: ({ title, message, actions, cancelLabel = 'Cancel' }) =>
    new Promise((resolve) => {
      const cancel = () => resolve(null);
      const buttons = actions.map(({ label, value, isDestructive }): AlertButton => ({
        text: label,
        style: isDestructive ? 'destructive' : 'default',
        onPress: () => resolve(value),
      }));
      Alert.alert(title, message, [{ text: cancelLabel, style: 'cancel', onPress: cancel }, ...buttons], {
        cancelable: true,
        onDismiss: cancel,
      });
    }),
};
