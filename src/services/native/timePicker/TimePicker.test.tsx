import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {fireEvent, render, screen} from '@testing-library/react-native';

import {getLatestCall} from '../../../../test/native/getLatestCall';
import {AndroidTimePicker} from './AndroidTimePicker';
import {IosTimePicker} from './IosTimePicker';

jest.mock('react-native-localize', () =>
  jest.requireActual('react-native-localize/mock'),
);

const PICKED_DATE = new Date(2024, 0, 15, 17, 5);
const PICKER_EVENT = {
  nativeEvent: {timestamp: PICKED_DATE.getTime(), utcOffset: 0},
};
const PROPS = {
  title: 'Monday opens',
  initialTime: '09:30',
  confirmLabel: 'Done',
  cancelLabel: 'Cancel',
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(DateTimePickerAndroid, 'open').mockReturnValue();
  jest.spyOn(DateTimePickerAndroid, 'dismiss').mockResolvedValue(true);
});

describe('on iOS', () => {
  it.each(['00:00', '09:30', '23:59'])('confirms an unchanged %s', time => {
    render(<IosTimePicker {...PROPS} initialTime={time} />);
    fireEvent.press(screen.getByRole('button', {name: 'Done'}));
    expect(PROPS.onConfirm).toHaveBeenCalledWith(time);
  });

  it('confirms the picked time', () => {
    render(<IosTimePicker {...PROPS} />);
    fireEvent(
      screen.UNSAFE_getByType(DateTimePicker),
      'valueChange',
      PICKER_EVENT,
      PICKED_DATE,
    );
    fireEvent.press(screen.getByRole('button', {name: 'Done'}));
    expect(PROPS.onConfirm.mock.calls).toEqual([['17:05']]);
  });
});

describe('on Android', () => {
  it('confirms the picked time', () => {
    render(<AndroidTimePicker {...PROPS} />);
    getLatestCall(DateTimePickerAndroid.open)[0].onValueChange?.(
      PICKER_EVENT,
      PICKED_DATE,
    );
    expect(PROPS.onConfirm).toHaveBeenCalledWith('17:05');
  });

  it('cancels when the dialog is dismissed', () => {
    render(<AndroidTimePicker {...PROPS} />);
    getLatestCall(DateTimePickerAndroid.open)[0].onDismiss?.();
    expect(PROPS.onCancel).toHaveBeenCalledTimes(1);
  });

  it('does not reset the dialog when a callback changes', () => {
    render(<AndroidTimePicker {...PROPS} />);
    screen.rerender(<AndroidTimePicker {...PROPS} onConfirm={jest.fn()} />);
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });
});
