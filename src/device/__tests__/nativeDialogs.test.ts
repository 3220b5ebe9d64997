import { Alert } from 'react-native';

import { nativeDialogs } from '../nativeDialogs';

function showDeleteDialog() {
  const alert = jest.spyOn(Alert, 'alert').mockImplementation(() => undefined);
  const choice = nativeDialogs.showDialog({
    title: 'Delete Pip?',
    actions: [{ label: 'Delete', value: 'delete' }],
  });
  const [, , buttons, options] = alert.mock.lastCall ?? [];
  return { choice, buttons, options };
}

it.each([
  ['Delete', 'delete'],
  ['Cancel', null],
])('resolves a press on %s to %s', async (label, expectedChoice) => {
  const { choice, buttons } = showDeleteDialog();
  buttons?.find(({ text }) => text === label)?.onPress?.();
  expect(await choice).toBe(expectedChoice);
});

it('resolves to null when Android dismisses the dialog', async () => {
  const { choice, options } = showDeleteDialog();
  options?.onDismiss?.();
  expect(await choice).toBeNull();
});
