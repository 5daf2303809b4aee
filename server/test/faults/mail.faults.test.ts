import { setTimeout as delay } from 'node:timers/promises';
import { expectRecovery } from './support/expectRecovery';
import { test } from './support/fixtures';
import { requesterEmail } from './support/startDeployment';

const outageDurationMs = 5000;

test('all mail is sent after the SMTP server drops mid-message', async ({ deployment, workload }) => {
  const { smtp } = deployment.proxies;
  await deployment.stallMailTo(requesterEmail);
  await deployment.stallMailTo(workload.assignee.email);
  smtp.startOutage();
  await delay(outageDurationMs);
  smtp.endOutage();

  await expectRecovery(deployment, workload);
});

test('all mail is received after the IMAP server drops mid-message', async ({ deployment, workload }) => {
  const { imap } = deployment.proxies;
  await imap.stallConnection({ request: 'FETCH', response: 'Subject: Help' });
  imap.startOutage();
  await delay(outageDurationMs);
  imap.endOutage();

  await expectRecovery(deployment, workload);
});
