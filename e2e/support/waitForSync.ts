import { expect } from '@playwright/test';
import type { Gateway } from '../../dev/workspace/gateway';
import type { AppDriver } from './AppDriver';

/** Returning to the app starts a sync. They run one at a time, so a second request proves that the first is saved. */
export async function waitForSync(app: AppDriver, gateway: Gateway) {
  const countRequests = () => gateway.requests.filter((request) => request.startsWith('GET /sync')).length;
  for (let round = 0; round < 2; round += 1) {
    const requestCount = countRequests();
    await app.controlPhone('moveToBackground');
    await app.controlPhone('moveToForeground');
    await expect.poll(countRequests).toBeGreaterThan(requestCount);
  }
}
