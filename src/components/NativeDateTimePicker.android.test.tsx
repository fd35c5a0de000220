import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';

import { NativeDateTimePicker } from './NativeDateTimePicker';

const openDialog = jest.mocked(DateTimePickerAndroid.open);
const createPicker = (onChange = jest.fn()) => (
  <NativeDateTimePicker
    label="Date"
    mode="date"
    value={new Date(0)}
    onChange={onChange}
    onClose={jest.fn()}
  />
);

beforeEach(() => openDialog.mockClear());

test('a re-render does not reset the open dialog', () => {
  const { rerender } = render(createPicker());

  rerender(createPicker());

  expect(openDialog).toHaveBeenCalledTimes(1);
});

test('the selected date goes to the latest onChange', () => {
  const onChange = jest.fn();
  const selectedDate = new Date(2027, 0, 11);
  render(createPicker()).rerender(createPicker(onChange));

  openDialog.mock.calls[0][0].onValueChange({}, selectedDate);

  expect(onChange).toHaveBeenCalledWith(selectedDate);
});
