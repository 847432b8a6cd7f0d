import { Alert } from 'react-native';

import { alerts } from './alerts';

function showDeleteAlert() {
  const alertSpy = jest.spyOn(Alert, 'alert').mockImplementation(() => {});
  const result = alerts.showAlert({
    title: 'Delete sale?',
    buttons: [
      { choice: 'keep', label: 'Cancel', style: 'cancel' },
      { choice: 'delete', label: 'Delete', style: 'destructive' },
    ],
  });
  const [, , buttons, options] = alertSpy.mock.lastCall;
  return { result, buttons, options };
}

test('the buttons keep their labels and styles', () => {
  const { buttons } = showDeleteAlert();

  expect(buttons).toMatchObject([
    { text: 'Cancel', style: 'cancel' },
    { text: 'Delete', style: 'destructive' },
  ]);
});

test('a pressed button resolves to its choice', async () => {
  const { result, buttons } = showDeleteAlert();

  buttons[1].onPress();

  expect(await result).toBe('delete');
});

test('a dismissed alert resolves to null', async () => {
  const { result, options } = showDeleteAlert();

  options.onDismiss();

  expect(await result).toBeNull();
});
