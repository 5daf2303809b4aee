import { ApiError, type AlertState } from '@handrail/contract';
import { vi } from 'vitest';
import { composeMail } from '../../../../dev/workspace/composeMail';
import type { RetryingClient } from './RetryingClient';
import { pollOptions, requesterEmail, type Deployment } from './startDeployment';

const alertStateCycle = ['acknowledged', 'resolved', 'open'] as const;

/** What the workspace has acknowledged, and so must never lose. Each text is unique. */
export interface Ledger {
  texts: string[];
  incomingMailTexts: string[];
  alertStates: AlertState[];
}

/** Each writer makes one write of its kind, with the unique `text` that it is given. */
export async function createWriters(
  { fleet, mailbox, findDevice }: Deployment,
  client: RetryingClient,
  assigneeId: string,
  ledger: Ledger,
): Promise<Record<string, (text: string) => Promise<void>>> {
  const { customerId } = await findDevice('web-01');
  const { id: deviceId } = await findDevice('web-02');
  const { id: ticketId } = await client.sendRequest((api) =>
    api.createTicket({ customerId, subject: 'Printer', requesterEmail }),
  );
  fleet.problems.add('web-01 disk');
  const { id: alertId } = await vi.waitUntil(
    async () => (await client.sendRequest((api) => api.listAlerts({}))).items[0],
    pollOptions,
  );

  async function createRecord(text: string, callApi: Parameters<RetryingClient['sendRequest']>[0]) {
    await client.sendRequest(callApi);
    ledger.texts.push(text);
  }

  async function advanceAlertState() {
    const state = alertStateCycle[ledger.alertStates.length % alertStateCycle.length]!;
    const { version } = await client.sendRequest((api) => api.getAlert({ id: alertId }));
    await client
      .sendRequest((api) => api.updateAlert({ id: alertId, version, state }))
      .catch((error) => {
        // Nothing else writes to this alert, so a stale version means that an earlier attempt was applied.
        if (!(error instanceof ApiError && error.code === 'staleVersion')) throw error;
      });
    ledger.alertStates.push(state);
  }

  return {
    note: (body) => createRecord(body, (api) => api.createNote({ deviceId, body })),
    // The assignment causes a notification mail.
    ticket: (subject) =>
      createRecord(subject, (api) => api.createTicket({ customerId, subject, assigneeId })),
    reply: (body) => createRecord(body, (api) => api.createTicketMessage({ ticketId, kind: 'reply', body })),
    action: (command) =>
      createRecord(command, (api) =>
        api.runAction({ id: deviceId, actionKey: 'runCommand', parameters: { shell: 'sh', command } }),
      ),
    alert: advanceAlertState,
    async incomingMail(text) {
      await mailbox.appendMessage(
        await composeMail({ from: 'sender@customer.example', subject: 'Help', text }),
      );
      ledger.incomingMailTexts.push(text);
    },
    // A move locks the device and all of its jobs and notifications, so it contends with the other writers.
    deviceMove: async () => fleet.moveToOtherGroup('web-02'),
  };
}
