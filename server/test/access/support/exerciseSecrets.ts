import { endpointNames } from '@handrail/contract';
import { generatePassword } from '../../../../dev/workspace/accounts';
import { saveCode, sendCode } from '../../../src/features/auth/codes';
import { sendReply } from '../../../src/features/tickets/mail/sendReply';
import { runDelivery } from '../../support/features/deliveryTest';
import { notifyAccounts } from '../../support/features/notifications';
import { getLatestCode, signIn } from '../../support/features/signIn';
import { deliverMail, requesterEmail } from '../../support/features/tickets';
import type { TestDevice } from '../../support/workspace';
import { insertRecords } from './insertRecords';
import { buildAccountRequest, callEndpoint, sendRequest } from './requests';
import type { startSharedWorkspace } from './startSharedWorkspace';

// Each function runs the flows that handle some secrets, failures included, and returns those secrets.

type SharedWorkspace = Awaited<ReturnType<typeof startSharedWorkspace>>;

const ignoreRefusal = () => undefined;

export async function exerciseSignIn(workspace: SharedWorkspace) {
  const { database, services, mailSink } = workspace;
  const account = await workspace.createAccount({ role: 'technician' });
  const [wrongPassword, changedPassword, resetPassword] = [
    generatePassword(),
    generatePassword(),
    generatePassword(),
  ];
  const codes: string[] = [];
  const readCode = () => codes[codes.push(getLatestCode(mailSink)) - 1]!;

  await signIn(account, { password: wrongPassword }).catch(ignoreRefusal);
  await signIn(account, { email: `${account.password}x@handrail.example` }).catch(ignoreRefusal);
  const request = await buildAccountRequest(workspace, account, 'signIn', { password: account.password });
  await sendRequest({ ...request, body: request.body!.slice(0, -1) });

  await account.updateAccountSecurity({ requiresCode: true });
  await signIn(account).catch(ignoreRefusal);
  await signIn(account, { code: readCode() });
  await account.updateAccountSecurity({ requiresCode: false, currentPassword: account.password });
  await account.changePassword({ currentPassword: account.password, newPassword: changedPassword });

  await saveCode(database, await sendCode(services, account, 'passwordReset'));
  await account.setPassword({ email: account.email, code: readCode(), newPassword: resetPassword });
  // This code stays pending, and the rotation below stays repeatable.
  await saveCode(database, await sendCode(services, account, 'invitation'));
  readCode();
  const session = await signIn(account, { password: resetPassword });
  const rotation = await account.refreshTokens(session);

  const tokens = [session, rotation].flatMap(({ accessToken, refreshToken }) => [
    accessToken,
    ...refreshToken.split('.'),
  ]);
  return {
    passwords: [account.password, wrongPassword, changedPassword, resetPassword],
    codes: codes.flatMap((code) => [code, code.replace('-', '')]),
    tokens: [...tokens, session.pollToken],
  };
}

export async function exerciseNtfy(workspace: SharedWorkspace, device: TestDevice) {
  const { technician, ntfySink } = workspace;
  const settings = [
    await technician.updateNotificationSettings({ ntfy: true }),
    await technician.replaceNtfyTopic({}),
  ];
  await technician.sendTestNotification({});
  ntfySink.setResponseStatus(500);
  await notifyAccounts(workspace, { deviceName: device.name });
  await runDelivery(workspace);
  return settings.map(({ ntfySubscription }) => ntfySubscription!.topic);
}

/** A mail that cites the signature in a reply's Message-ID can join that ticket's thread. */
export async function exerciseTicketMail(workspace: SharedWorkspace, { customerId }: TestDevice) {
  const { technician, services, mailSink } = workspace;
  const { id: ticketId } = await technician.createTicket({
    customerId,
    subject: 'Cannot print',
    requesterEmail,
  });
  const { message } = await technician.createTicketMessage({ ticketId, kind: 'reply', body: 'Try again.' });
  mailSink.setRejection(451);
  await sendReply(services, { messageId: message.id }).catch(ignoreRefusal);
  mailSink.setRejection(null);
  await sendReply(services, { messageId: message.id });
  const { messageId } = mailSink.messages.at(-1)!.parsed;
  await deliverMail(workspace, { inReplyTo: messageId });
  return /[\da-f]{32}/.exec(messageId!)![0];
}

export async function exerciseEveryEndpoint(workspace: SharedWorkspace, device: TestDevice) {
  const records = await insertRecords(workspace, device, workspace.admin);
  for (const name of endpointNames) await callEndpoint(workspace, name, records);
  const { accessToken, pollToken } = await workspace.admin.getTokens();
  return [accessToken, pollToken];
}
