import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { NativeTimePicker } from './NativeDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  DateTimePickerAndroid.open.mockClear();
});

const createPicker = (onChange = jest.fn()) => (
  <NativeTimePicker label="Time" value="18:00" onChange={onChange} onClose={jest.fn()} />
);

it("opens Android's dialog once however often the screen renders", () => {
  render(createPicker());

  screen.rerender(createPicker());

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

it('reports the chosen time as HH:MM', () => {
  const onChange = jest.fn();
  render(createPicker(onChange));

  DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, new Date(2027, 2, 1, 7, 5));

  expect(onChange).toHaveBeenCalledWith('07:05');
});
