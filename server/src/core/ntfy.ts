import type { WorkspaceSettings } from './services';

const requestTimeoutMs = 10_000;

export interface NtfyMessage {
  topic: string;
  message: string;
  title?: string;
  priority?: number;
  click?: string;
}

/** Publishing as JSON keeps user text out of headers, and the topic out of the URL. */
export async function publishToNtfy(
  { url, token }: NonNullable<WorkspaceSettings['ntfy']>,
  message: NtfyMessage,
): Promise<Pick<Response, 'ok' | 'status'>> {
  const response = await fetch(`${url}/`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...(token && { Authorization: `Bearer ${token}` }) },
    body: JSON.stringify(message),
    // A followed redirect becomes a GET, whose 200 would be mistaken for a delivery.
    redirect: 'manual',
    signal: AbortSignal.timeout(requestTimeoutMs),
  });
  await response.body?.cancel();
  return response;
}
