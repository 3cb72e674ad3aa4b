import { setStringAsync } from 'expo-clipboard';
import { copyText } from '../../../src/services/clipboard';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

test('writes the text to the clipboard', async () => {
  setStringAsync.mockResolvedValue(true);

  await copyText('7820');

  expect(setStringAsync).toHaveBeenLastCalledWith('7820');
});

test('rejects when the clipboard reports a failure', async () => {
  setStringAsync.mockResolvedValue(false);

  await expect(copyText('7820')).rejects.toThrow('returned false');
});
