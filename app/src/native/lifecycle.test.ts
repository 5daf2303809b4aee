import { AppState } from 'react-native';
import { lifecycle } from './lifecycle';

test.each([
  ['active', 'active'],
  ['background', 'background'],
  ['inactive', 'inactive'],
  ['unknown', 'inactive'],
] as const)('the system state %s is reported as %s', (status, expected) => {
  const listener = jest.fn();
  lifecycle.subscribe(listener);
  jest.mocked(AppState.addEventListener).mock.lastCall![1](status);
  expect(listener).toHaveBeenCalledWith(expected);
});
