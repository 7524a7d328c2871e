import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';
import DateTimePicker from '@/native/DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const VALUE = new Date(2099, 3, 3, 18, 30);
const PICKED_VALUE = new Date(2099, 3, 10, 18, 30);
const onChange = jest.fn();
let replacedPlatform;

function renderPicker(platform) {
  replacedPlatform = jest.replaceProperty(Platform, 'OS', platform);
  render(<DateTimePicker value={VALUE} minimumDate={new Date()} onChange={onChange} />);
}

afterEach(() => replacedPlatform.restore());

describe('on iOS', () => {
  beforeEach(() => renderPicker('ios'));

  it('shows one control for the date and the time, in the app’s theme', () => {
    const [props] = SystemPicker.mock.lastCall;

    expect(props).toMatchObject({ mode: 'datetime', value: VALUE, themeVariant: 'dark' });
  });

  it('reports the picked value', () => {
    const [{ onValueChange }] = SystemPicker.mock.lastCall;

    onValueChange({}, PICKED_VALUE);

    expect(onChange).toHaveBeenCalledWith(PICKED_VALUE);
  });
});

describe('on Android', () => {
  beforeEach(() => renderPicker('android'));

  it.each([
    [/^Date/, 'date'],
    [/^Time/, 'time'],
  ])('opens from the row %s the %s dialog, at the current value', async (name, mode) => {
    await userEvent.press(screen.getByRole('button', { name }));

    expect(DateTimePickerAndroid.open).toHaveBeenCalledWith(
      expect.objectContaining({ mode, value: VALUE }),
    );
  });

  it('reports the picked value', async () => {
    await userEvent.press(screen.getByRole('button', { name: /^Date/ }));
    const [{ onValueChange }] = DateTimePickerAndroid.open.mock.lastCall;

    onValueChange({}, PICKED_VALUE);

    expect(onChange).toHaveBeenCalledWith(PICKED_VALUE);
  });
});
