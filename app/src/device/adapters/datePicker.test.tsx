import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { DatePickerDialog, DatePickerSheet } from './datePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('react-native-safe-area-context', () => ({
  useSafeAreaInsets: () => ({ bottom: 0 }),
}));

const props = {
  mode: 'date',
  value: '2027-02-01',
  title: 'Date',
  doneLabel: 'Done',
  cancelLabel: 'Cancel',
  onPick: jest.fn(),
  onCancel: jest.fn(),
};

beforeEach(() => jest.clearAllMocks());

describe('on Android', () => {
  const dialog = () => DateTimePickerAndroid.open.mock.lastCall[0];

  test("a date opens on that day in the phone's own zone", () => {
    render(<DatePickerDialog {...props} />);

    expect(dialog().value).toEqual(new Date(2027, 1, 1));
  });

  test('a time comes back on the 24-hour clock', () => {
    render(<DatePickerDialog {...props} mode="time" value="09:00" />);

    dialog().onValueChange({}, new Date(2001, 0, 10, 17, 5));

    expect(props.onPick).toHaveBeenCalledWith('17:05');
  });

  test('a redraw of the form does not open the dialog again', () => {
    render(<DatePickerDialog {...props} />);

    screen.rerender(<DatePickerDialog {...props} onPick={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });
});

describe('on iOS', () => {
  function turnToMarchThenPress(name) {
    render(<DatePickerSheet {...props} />);
    const calendar = screen.root.findByType('DateTimePicker');
    fireEvent(calendar, 'valueChange', {}, new Date(2027, 2, 28, 23, 30));
    fireEvent.press(screen.getByRole('button', { name }));
  }

  test('Done picks the day that is showing', () => {
    turnToMarchThenPress('Done');

    expect(props.onPick.mock.calls).toEqual([['2027-03-28']]);
  });

  test('Cancel picks nothing', () => {
    turnToMarchThenPress('Cancel');

    expect(props.onCancel).toHaveBeenCalled();
    expect(props.onPick).not.toHaveBeenCalled();
  });
});
