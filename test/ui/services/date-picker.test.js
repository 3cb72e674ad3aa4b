import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { NativeDatePicker } from '../../../src/services/NativeDatePicker';

const DATE = '2026-10-04';

afterEach(() => jest.restoreAllMocks());

describe('on Android', () => {
  let openDialog;
  let dismissDialog;

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    openDialog = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation();
    dismissDialog = jest.spyOn(DateTimePickerAndroid, 'dismiss').mockImplementation();
  });

  const getDialogOptions = () => openDialog.mock.lastCall[0];

  test('opens the dialog at local noon on the date', () => {
    render(<NativeDatePicker date={DATE} />);

    expect(getDialogOptions().value).toEqual(new Date(2026, 9, 4, 12));
  });

  test('does not reopen the dialog when a callback changes', () => {
    render(<NativeDatePicker date={DATE} onChange={jest.fn()} />);

    screen.rerender(<NativeDatePicker date={DATE} onChange={jest.fn()} />);

    expect(openDialog).toHaveBeenCalledTimes(1);
  });

  test('passes the picked local date to the latest onChange', () => {
    const onChange = jest.fn();
    render(<NativeDatePicker date={DATE} onChange={jest.fn()} />);
    screen.rerender(<NativeDatePicker date={DATE} onChange={onChange} />);

    getDialogOptions().onValueChange({}, new Date(2026, 9, 1, 0, 5));

    expect(onChange).toHaveBeenCalledWith('2026-10-01');
  });

  test.each(['onDismiss', 'onError'])("calls onDismiss on the dialog's %s", callbackName => {
    const onDismiss = jest.fn();
    render(<NativeDatePicker date={DATE} onDismiss={onDismiss} />);

    getDialogOptions()[callbackName]();

    expect(onDismiss).toHaveBeenCalledTimes(1);
  });

  test('closes the dialog on unmount', () => {
    render(<NativeDatePicker date={DATE} />);

    screen.unmount();

    expect(dismissDialog).toHaveBeenCalledWith('date');
  });
});

describe('on iOS', () => {
  test('passes the picked local date to onChange', () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    const onChange = jest.fn();
    render(<NativeDatePicker date={DATE} onChange={onChange} />);

    screen.UNSAFE_getByType(DateTimePicker).props.onValueChange({}, new Date(2026, 11, 31, 23, 55));

    expect(onChange).toHaveBeenCalledWith('2026-12-31');
  });
});
