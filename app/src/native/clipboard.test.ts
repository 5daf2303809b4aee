import { setStringAsync } from 'expo-clipboard';
import { clipboard } from './clipboard';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

test('markup is copied as plain text', async () => {
  await clipboard.copyText('<b>output</b>');
  expect(setStringAsync).toHaveBeenCalledWith('<b>output</b>');
});
