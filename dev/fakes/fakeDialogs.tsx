import { Modal, View } from 'react-native';
import { create } from 'zustand';

import { AppText } from '../../src/components/ui/AppText';
import { Button } from '../../src/components/ui/Button';
import { Card } from '../../src/components/ui/Card';
import type { Dialogs } from '../../src/device/dialogs';
import { createStyleHook } from '../../src/theme/themeContext';
import { spacing } from '../../src/theme/tokens';

interface OpenDialog {
  title: string;
  message?: string;
  buttons: { label: string; isDestructive?: boolean; choose(): void }[];
}

const useDialogStore = create<{ dialog: OpenDialog | null }>(() => ({ dialog: null }));

export function closeFakeDialog(): void {
  useDialogStore.setState({ dialog: null });
}

/** Stands in for Alert, which does nothing in a browser. Needs a mounted FakeDialogHost. */
export const fakeDialogs: Dialogs = {
  showDialog: ({ title, message, actions, cancelLabel = 'Cancel' }) =>
    new Promise((resolve) => {
      const buttons = [...actions, { label: cancelLabel, value: null }].map(({ value, ...button }) => ({
        ...button,
        choose() {
          closeFakeDialog();
          resolve(value);
        },
      }));
      useDialogStore.setState({ dialog: { title, message, buttons } });
    }),
};

export function FakeDialogHost() {
  const styles = useStyles();
  const dialog = useDialogStore((state) => state.dialog);
  if (dialog === null) return null;
  return (
    <Modal transparent>
      <View style={styles.scrim}>
        <Card testID="dialog">
          <AppText variant="heading">{dialog.title}</AppText>
          {dialog.message ? <AppText color="textSecondary">{dialog.message}</AppText> : null}
          <View style={styles.buttons}>
            {dialog.buttons.map(({ label, isDestructive, choose }) => (
              <Button
                key={label}
                label={label}
                variant={isDestructive ? 'destructive' : 'text'}
                onPress={choose}
              />
            ))}
          </View>
        </Card>
      </View>
    </Modal>
  );
}

const useStyles = createStyleHook((palette) => ({
  scrim: { flex: 1, justifyContent: 'center', padding: spacing.lg, backgroundColor: palette.scrim },
  buttons: { alignItems: 'flex-end' },
}));
