import { act, render, screen, userEvent } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import { ThemeProvider } from '../../components/ThemeProvider';
import { DateTimeInput } from './DateTimeInput';

jest.mock('react-native-modal-datetime-picker', () => jest.fn(() => null));

describe('token storage', () => {
  const keychain = {
    getGenericPasswordForOptions: jest.fn(),
    setGenericPasswordForOptions: jest.fn(),
  };
  NativeModules.RNKeychainManager = keychain;
  const { keychainTokenStorage } = jest.requireActual('./tokenStorage');

  test('a token is readable on a locked phone, and never leaves the device', async () => {
    await keychainTokenStorage.writeRefreshToken('secret');
    expect(keychain.setGenericPasswordForOptions).toHaveBeenCalledWith(
      expect.objectContaining({ accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly' }),
      'refreshToken',
      'secret',
    );
  });

  test('a stored token is read', async () => {
    keychain.getGenericPasswordForOptions.mockResolvedValue({ password: 'secret' });
    expect(await keychainTokenStorage.readRefreshToken()).toBe('secret');
  });

  test('an empty keychain has no token', async () => {
    keychain.getGenericPasswordForOptions.mockResolvedValue(false);
    expect(await keychainTokenStorage.readRefreshToken()).toBeUndefined();
  });

  test('a keychain that denies access is an error, not a missing token', async () => {
    keychain.getGenericPasswordForOptions.mockRejectedValue(
      new Error('User interaction is not allowed.'),
    );
    await expect(keychainTokenStorage.readRefreshToken()).rejects.toThrow('not allowed');
  });
});

describe('date and time input', () => {
  const getPickerProps = () => DateTimePickerModal.mock.lastCall[0];

  async function openPicker(mode, value) {
    const onChange = jest.fn();
    render(<DateTimeInput mode={mode} value={value} label="Début" onChange={onChange} />, {
      wrapper: ThemeProvider,
    });
    await userEvent.press(screen.getByLabelText('Début'));
    return onChange;
  }

  test('the picker opens on the current value', async () => {
    await openPicker('date', '2027-01-15');
    expect(getPickerProps()).toMatchObject({ isVisible: true, date: new Date(2027, 0, 15, 12) });
  });

  test('an empty date gives the picker the same value on every render', async () => {
    await openPicker('date', '');
    const initialDate = getPickerProps().date;
    act(() => jest.advanceTimersByTime(1000));
    screen.rerender(<DateTimeInput mode="date" value="" label="Début" onChange={jest.fn()} />);
    expect(getPickerProps().date).toEqual(initialDate);
  });

  test.each([
    ['date', '2027-03-14'],
    ['time', '23:45'],
  ])('a confirmed %s is reported as %s', async (mode, expected) => {
    const onChange = await openPicker(mode, '');
    act(() => getPickerProps().onConfirm(new Date(2027, 2, 14, 23, 45)));
    expect(onChange).toHaveBeenCalledWith(expected);
  });

  test('cancelling closes the picker without a change', async () => {
    const onChange = await openPicker('time', '08:00');
    act(() => getPickerProps().onCancel());
    expect(getPickerProps().isVisible).toBe(false);
    expect(onChange).not.toHaveBeenCalled();
  });
});
