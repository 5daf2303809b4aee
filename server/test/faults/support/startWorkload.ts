import { setTimeout as delay } from 'node:timers/promises';
import type { Role } from '@handrail/contract';
import { mapValues } from 'es-toolkit';
import { onTestFinished, vi } from 'vitest';
import { pickInteger } from '../../../../dev/fleet/noise';
import { insertAccount } from '../../../../dev/workspace/accounts';
import { createSession } from '../../../src/features/auth/createSession';
import { createWriters, type Ledger } from './createWriters';
import { RetryingClient } from './RetryingClient';
import { pollOptions, type Deployment } from './startDeployment';

export type Workload = Awaited<ReturnType<typeof startWorkload>>;

async function createSignedInAccount({ database, servers }: Deployment, role: Role, signal: AbortSignal) {
  const { id, email } = await insertAccount(database, { role }, null);
  const { accessToken } = await createSession(database, {
    accountId: id,
    phoneName: null,
    now: new Date(),
    days: 1,
  });
  return { id, email, client: new RetryingClient(servers, accessToken, signal) };
}

/** Runs every writer in a loop of its own, until `stopWriting` or the end of the current test. */
export async function startWorkload(deployment: Deployment) {
  const controller = new AbortController();
  const { signal } = controller;
  onTestFinished(() => controller.abort());

  const { client } = await createSignedInAccount(deployment, 'admin', signal);
  const assignee = await createSignedInAccount(deployment, 'technician', signal);
  await assignee.client.sendRequest((api) =>
    api.updateNotificationSettings({ email: true, minSeverity: 'info' }),
  );

  const ledger: Ledger = { texts: [], incomingMailTexts: [], alertStates: [] };
  const writers = await createWriters(deployment, client, assignee.id, ledger);
  const writeCounts = mapValues(writers, () => 0);
  const errors: string[] = [];
  let isWriting = false;
  let loops: Promise<void>[] = [];

  async function runWriter(name: string) {
    while (isWriting && !signal.aborted) {
      const writeCount = writeCounts[name]!;
      await writers[name]!(`[${name} ${writeCount}]`).catch((error) => errors.push(`${name}: ${error}`));
      writeCounts[name] = writeCount + 1;
      await delay(pickInteger(writeCount, name, 50, 600));
    }
  }

  /** Resolves when each writer has begun and completed a write. */
  async function waitForWrites() {
    const initialCounts = Object.entries(writeCounts);
    await vi.waitUntil(
      () => initialCounts.every(([name, count]) => writeCounts[name]! >= count + 2),
      pollOptions,
    );
  }

  async function startWriting() {
    isWriting = true;
    loops = Object.keys(writers).map(runWriter);
    await waitForWrites();
  }

  async function stopWriting() {
    await waitForWrites();
    isWriting = false;
    await Promise.all(loops);
  }

  await startWriting();
  return { client, assignee, ledger, errors, waitForWrites, startWriting, stopWriting };
}
