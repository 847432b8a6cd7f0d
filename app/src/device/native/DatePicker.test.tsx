import { Platform } from 'react-native';
import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';

import { DatePicker } from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

async function renderPicker(platform) {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', platform);
  const props = {
    value: '2027-01-15',
    minimumDate: '2027-01-10',
    language: 'tr',
    accentColor: '#A3173A',
    onChange: jest.fn(),
    onClose: jest.fn(),
  };
  const view = await render(<DatePicker {...props} />);
  const nativePicker =
    platform === 'ios' ? DateTimePicker : DateTimePickerAndroid.open;
  return { props, view, nativeProps: nativePicker.mock.lastCall[0] };
}

describe.each(['ios', 'android'])('on %s', platform => {
  test('dates are passed in the time zone of the phone', async () => {
    const { nativeProps } = await renderPicker(platform);

    expect(nativeProps).toMatchObject({
      value: new Date(2027, 0, 15),
      minimumDate: new Date(2027, 0, 10),
    });
  });

  test.each([0, 23])('a day picked at hour %d stays that day', async hour => {
    const { props, nativeProps } = await renderPicker(platform);

    nativeProps.onValueChange({}, new Date(2027, 1, 1, hour, 30));

    expect(props.onChange.mock.calls).toEqual([['2027-02-01']]);
  });

  test('picking a day closes the picker', async () => {
    const { props, nativeProps } = await renderPicker(platform);

    nativeProps.onValueChange({}, new Date(2027, 0, 20));

    expect(props.onClose).toHaveBeenCalledTimes(1);
  });
});

test('turning the month wheel keeps the iOS calendar open', async () => {
  const { props, nativeProps } = await renderPicker('ios');

  nativeProps.onValueChange({}, new Date(2027, 2, 15));

  expect(props.onClose).not.toHaveBeenCalled();
});

test.each(['onDismiss', 'onError'])(
  '%s closes the Android dialog without a change',
  async callbackName => {
    const { props, nativeProps } = await renderPicker('android');

    nativeProps[callbackName]();

    expect(props.onClose).toHaveBeenCalledTimes(1);
    expect(props.onChange).not.toHaveBeenCalled();
  },
);

test('a render of the form does not reopen the Android dialog', async () => {
  const { props, view } = await renderPicker('android');

  await view.rerender(<DatePicker {...props} onChange={jest.fn()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('unmounting dismisses the Android dialog', async () => {
  const { view } = await renderPicker('android');

  await view.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
