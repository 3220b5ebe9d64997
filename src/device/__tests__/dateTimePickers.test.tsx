import {
  DateTimePickerAndroid,
  type DateTimePickerChangeEvent,
} from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { AndroidDateTimePicker } from '../AndroidDateTimePicker';
import { IosDateTimePicker } from '../IosDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => {
  const { createElement } = jest.requireActual('react');
  return {
    __esModule: true,
    default: (props: object) => createElement('NativePicker', { ...props, testID: 'native-picker' }),
    DateTimePickerAndroid: { open: jest.fn() },
  };
});
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-GB' }],
  getCalendars: () => [{ uses24hourClock: true, firstWeekday: 2 }],
}));

const CHANGE_EVENT = {} as DateTimePickerChangeEvent;
const PICKED_DATE = new Date('2026-01-10T12:00:00Z');
const PICKED_DATE_TIME = new Date('2026-01-10T07:30:00Z');

const getOpenDialog = () => jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];
const createProps = () => ({
  mode: 'datetime' as const,
  value: 0,
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
});

it('opens the Android time dialog on the picked date, and then confirms', () => {
  const props = createProps();
  render(<AndroidDateTimePicker {...props} />);
  getOpenDialog()?.onValueChange?.(CHANGE_EVENT, PICKED_DATE);
  expect(getOpenDialog()).toMatchObject({ mode: 'time', value: PICKED_DATE, is24Hour: true });
  getOpenDialog()?.onValueChange?.(CHANGE_EVENT, PICKED_DATE_TIME);
  expect(props.onConfirm.mock.calls).toEqual([[PICKED_DATE_TIME.getTime()]]);
});

it('cancels when an Android dialog is dismissed', () => {
  const props = createProps();
  render(<AndroidDateTimePicker {...props} />);
  getOpenDialog()?.onDismiss?.();
  expect(props.onCancel).toHaveBeenCalledTimes(1);
});

it('cancels when an Android dialog fails to open', () => {
  const props = createProps();
  render(<AndroidDateTimePicker {...props} />);
  getOpenDialog()?.onError?.(new Error('No activity'));
  expect(props.onCancel).toHaveBeenCalledTimes(1);
});

it('confirms the iOS wheel’s last value on Done', () => {
  const props = createProps();
  render(<IosDateTimePicker {...props} />);
  fireEvent(screen.getByTestId('native-picker'), 'valueChange', CHANGE_EVENT, PICKED_DATE_TIME);
  fireEvent.press(screen.getByText(/done/i));
  expect(props.onConfirm.mock.calls).toEqual([[PICKED_DATE_TIME.getTime()]]);
});
