import { act, fireEvent, render, screen } from '@testing-library/react-native';
import '../../i18n/i18n';
import { fakePhone } from '../../testing/native/fakePhone';
import { WallClockField } from './WallClockField';

const mockOpenDialog = jest.fn();

// The library's own Android component, down to the call that opens the dialog.
jest.mock('@react-native-community/datetimepicker', () =>
  require('@react-native-community/datetimepicker/src/datetimepicker.android'),
);
jest.mock(
  '@react-native-community/datetimepicker/src/DateTimePickerAndroid',
  () => ({
    DateTimePickerAndroid: {
      open: (options: object) => mockOpenDialog(options),
      dismiss() {},
    },
  }),
);
jest.mock('@react-native-community/datetimepicker/src/androidUtils', () => ({
  validateAndroidProps() {},
}));

test("Android's picker is not reset when the form redraws behind it", () => {
  fakePhone.set({ os: 'android' });
  const field = (onChange: (value: string) => void) => (
    <WallClockField
      mode="time"
      label="Start"
      value="06:00"
      onChange={onChange}
    />
  );
  const [earlier, latest] = [jest.fn(), jest.fn()];
  render(field(earlier));
  fireEvent.press(screen.getByRole('button'));

  screen.rerender(field(latest));

  expect(mockOpenDialog).toHaveBeenCalledTimes(1);
  const [{ onValueChange }] = mockOpenDialog.mock.calls[0];
  act(() => onValueChange({}, new Date('2000-01-01T18:30Z')));
  expect([earlier.mock.calls, latest.mock.calls]).toEqual([[], [['18:30']]]);
});
