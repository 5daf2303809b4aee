import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { Screen } from './Screen';

test('the refresh spinner shows from a pull until the refresh ends', async () => {
  let resolveRefresh = () => {};
  const refreshPromise = new Promise<void>((resolve) => (resolveRefresh = resolve));
  render(<Screen onRefresh={() => refreshPromise}>{null}</Screen>);
  const refreshControl = screen.UNSAFE_getByType(RefreshControl);
  expect(refreshControl.props.refreshing).toBe(false);

  fireEvent(refreshControl, 'refresh');
  expect(refreshControl.props.refreshing).toBe(true);

  await act(async () => resolveRefresh());
  expect(refreshControl.props.refreshing).toBe(false);
});
