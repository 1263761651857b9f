import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { NativeTimePicker } from '../../src/native/NativeTimePicker';
import { setPlatform } from './setPlatform';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const openDialog = DateTimePickerAndroid.open as jest.Mock;
const PICKED_DATE = new Date(2027, 0, 11, 6, 5);
const props = {
  value: '21:30',
  language: 'zh-TW',
  isDark: false,
  onChange: jest.fn(),
  onClose: jest.fn(),
} as const;

beforeEach(() => {
  jest.clearAllMocks();
});

describe('on Android', () => {
  function renderDialog() {
    setPlatform('android');
    render(<NativeTimePicker {...props} />);
    return openDialog.mock.lastCall[0];
  }

  it('opens at the given time', () => {
    const { value } = renderDialog();

    expect([value.getHours(), value.getMinutes()]).toEqual([21, 30]);
  });

  it('closes with the confirmed time', () => {
    renderDialog().onValueChange({}, PICKED_DATE);

    expect(props.onChange).toHaveBeenCalledWith('06:05');
    expect(props.onClose).toHaveBeenCalledTimes(1);
  });

  it.each(['onDismiss', 'onError'])(
    'closes without a change after %s',
    (event) => {
      renderDialog()[event]();

      expect(props.onChange).not.toHaveBeenCalled();
      expect(props.onClose).toHaveBeenCalledTimes(1);
    },
  );

  it('keeps the open dialog when the parent renders again', () => {
    renderDialog();

    screen.rerender(<NativeTimePicker {...props} onChange={jest.fn()} />);

    expect(openDialog).toHaveBeenCalledTimes(1);
  });

  it('dismisses the dialog on unmount', () => {
    renderDialog();

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
  });
});

describe('on iOS', () => {
  it('stays open when the wheel changes the time', () => {
    setPlatform('ios');
    render(<NativeTimePicker {...props} />);

    (DateTimePicker as jest.Mock).mock.lastCall[0].onValueChange(
      {},
      PICKED_DATE,
    );

    expect(props.onChange).toHaveBeenCalledWith('06:05');
    expect(props.onClose).not.toHaveBeenCalled();
  });
});
