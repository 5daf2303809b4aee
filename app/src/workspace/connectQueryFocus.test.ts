import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { createSimulatedPhone } from '../../../dev/phone/simulatedPhone';
import { connectQueryFocus } from './connectQueryFocus';

jest.useFakeTimers();

test('a query is polled only while the app is active', async () => {
  const { ports, controls } = createSimulatedPhone();
  const queryFn = jest.fn().mockResolvedValue(null);
  connectQueryFocus(ports.lifecycle);
  new QueryObserver(new QueryClient(), { queryKey: ['poll'], queryFn, refetchInterval: 1000 }).subscribe(
    jest.fn(),
  );

  controls.moveToBackground();
  await jest.advanceTimersByTimeAsync(5000);
  expect(queryFn).toHaveBeenCalledTimes(1);

  controls.moveToForeground();
  await jest.advanceTimersByTimeAsync(1000);
  expect(queryFn).toHaveBeenCalledTimes(2);
});
