import { queryOptions } from '@tanstack/react-query';

interface DevWorkspace {
  accounts: { role: string; email: string; password: string }[];
  contactEmails: string[];
}

export interface SentMail {
  id: string;
  from: string;
  to: string;
  subject: string;
  text: string;
  receivedAt: string;
}

interface IncomingMail {
  from: string;
  subject: string;
  text: string;
  inReplyToId?: string;
}

const mailPollIntervalMs = 2000;

async function requestDevRoute(path: string, init?: RequestInit): Promise<Response> {
  const response = await fetch(`/dev/${path}`, { ...init, headers: { 'content-type': 'application/json' } });
  if (!response.ok) throw new Error(`/dev/${path} failed with status ${response.status}`);
  return response;
}

async function fetchJson<Body>(path: string): Promise<Body> {
  const response = await requestDevRoute(path);
  return (await response.json()) as Body;
}

export const workspaceQuery = queryOptions({
  queryKey: ['workspace'],
  queryFn: () => fetchJson<DevWorkspace>('workspace'),
});

export const sentMailQuery = queryOptions({
  queryKey: ['mail'],
  queryFn: () => fetchJson<SentMail[]>('mail'),
  select: (mails) => mails.toSorted((first, second) => second.receivedAt.localeCompare(first.receivedAt)),
  refetchInterval: mailPollIntervalMs,
});

export async function sendIncomingMail(mail: IncomingMail): Promise<void> {
  await requestDevRoute('mail/incoming', { method: 'POST', body: JSON.stringify(mail) });
}

export async function setFleetReachable(reachable: boolean): Promise<void> {
  await requestDevRoute('fleet', { method: 'POST', body: JSON.stringify({ reachable }) });
}
