import DateTimePicker from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { NativeDatePicker } from './NativeDatePicker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

const LATE_EVENING = new Date(2027, 4, 3, 23, 30);

function renderPicker() {
  const callbacks = { onChange: jest.fn(), onClose: jest.fn() };
  render(<NativeDatePicker value="2027-05-11" {...callbacks} />);
  return callbacks;
}

function getLibraryProps() {
  return DateTimePicker.mock.lastCall[0];
}

it("reports the date in the phone's time zone", () => {
  const { onChange } = renderPicker();

  getLibraryProps().onValueChange({}, LATE_EVENING);

  expect(onChange).toHaveBeenCalledWith('2027-05-03');
});

it('closes after a choice on Android only', () => {
  const { onClose } = renderPicker();

  getLibraryProps().onValueChange({}, LATE_EVENING);

  expect(onClose).toHaveBeenCalledTimes(Platform.select({ android: 1, ios: 0 }));
});

it('keeps the identity of its callbacks, so that a render does not reset the dialog', () => {
  renderPicker();
  const { onValueChange, onDismiss } = getLibraryProps();

  screen.rerender(<NativeDatePicker value="2027-05-11" onChange={jest.fn()} onClose={jest.fn()} />);

  expect(getLibraryProps()).toMatchObject({ onValueChange, onDismiss });
});
