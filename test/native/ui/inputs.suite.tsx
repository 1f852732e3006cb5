import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { Platform } from 'react-native';
import { DateField } from '../../../app/src/ui/DateField';
import { FormField } from '../../../app/src/ui/FormField';
import { StarRatingInput } from '../../../app/src/ui/StarRating';
import { TimeField } from '../../../app/src/ui/TimeField';
import { renderUi } from '../renderUi';

function ReviewForm() {
  const { control } = useForm({ defaultValues: { text: '' } });
  return <FormField control={control} name="text" label="Review" maxCharacters={100} />;
}

/** Opens the picker of the field named `name`, and answers as the system picker does. */
function pickDateTime(name, selected) {
  if (Platform.OS === 'android') {
    jest
      .mocked(DateTimePickerAndroid.open)
      .mockImplementationOnce(({ onValueChange }) => onValueChange({}, selected));
  }
  fireEvent.press(screen.getByRole('button', { name }));
  if (Platform.OS === 'ios') {
    act(() => screen.UNSAFE_getByType(DateTimePicker).props.onValueChange({}, selected));
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  }
}

test('the counter counts a joined emoji as one character', () => {
  renderUi(<ReviewForm />);
  fireEvent.changeText(screen.getByLabelText('Review'), 'Ok 👨‍👩‍👧');
  expect(screen.getByText('4/100')).toBeOnTheScreen();
});

test.each([
  { value: 2, allowHalf: false, name: '4 stars', expected: 4 },
  { value: 4, allowHalf: false, name: '4 stars', expected: null },
  { value: 4, allowHalf: true, name: '4 stars', expected: 3.5 },
  { value: 3.5, allowHalf: true, name: '3.5 stars', expected: null },
])('pressing "$name" changes a rating of $value to $expected', ({ name, expected, ...props }) => {
  const onChange = jest.fn();
  renderUi(<StarRatingInput label="Rating" onChange={onChange} {...props} />);
  fireEvent.press(screen.getByRole('radio', { name }));
  expect(onChange).toHaveBeenCalledWith(expected);
});

test('DateField reports the local date that was picked', () => {
  const onChange = jest.fn();
  renderUi(<DateField label="Finished" value="2026-12-01" onChange={onChange} />);
  pickDateTime('Finished', new Date(2026, 11, 31, 23, 30));
  expect(onChange).toHaveBeenCalledWith('2026-12-31');
});

test('TimeField reports a zero-padded 24-hour time', () => {
  const onChange = jest.fn();
  renderUi(<TimeField label="Time" value="21:00" onChange={onChange} />);
  pickDateTime('Time', new Date(2026, 0, 15, 7, 5));
  expect(onChange).toHaveBeenCalledWith('07:05');
});
