import { waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createLinks } from './links';

const linking = jest.mocked(Linking);
const emitUrl = (url: string) => linking.addEventListener.mock.lastCall![1]({ url });

beforeEach(() => linking.getInitialURL.mockResolvedValue(null));

test('a viewer is detected by its bare scheme', async () => {
  linking.canOpenURL.mockResolvedValueOnce(true);
  expect(await createLinks().canOpenScheme('rustdesk')).toBe(true);
  expect(linking.canOpenURL).toHaveBeenCalledWith('rustdesk://');
});

test('an undeclared scheme counts as not installed', async () => {
  linking.canOpenURL.mockRejectedValueOnce(new Error('Add it to LSApplicationQueriesSchemes'));
  expect(await createLinks().canOpenScheme('other')).toBe(false);
});

test('a URL that no app handles resolves with false instead of an error that quotes it', async () => {
  linking.openURL.mockRejectedValueOnce(new Error('Unable to open rustdesk://connect/1?key=secret'));
  expect(await createLinks().openUrl('rustdesk://connect/1?key=secret')).toBe(false);
});

test('the link that launched the app is reported once across resubscriptions', async () => {
  linking.getInitialURL.mockResolvedValue('handrail://alert/1');
  const links = createLinks();
  const listener = jest.fn();
  const unsubscribe = links.subscribeToIncoming(listener);
  unsubscribe();
  links.subscribeToIncoming(listener);
  await waitFor(() => expect(listener).toHaveBeenCalled());
  expect(listener.mock.calls).toEqual([['handrail://alert/1']]);
});

test('a link that arrives without a subscriber is delivered to the next one', () => {
  const links = createLinks();
  const listener = jest.fn();
  emitUrl('handrail://ticket/2');
  links.subscribeToIncoming(listener);
  expect(listener.mock.calls).toEqual([['handrail://ticket/2']]);
});

test('a link with another scheme is ignored', () => {
  const listener = jest.fn();
  createLinks().subscribeToIncoming(listener);
  emitUrl('content://downloads/1');
  expect(listener).not.toHaveBeenCalled();
});
