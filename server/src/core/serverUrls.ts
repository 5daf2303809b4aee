/** Traffic to a loopback address never crosses a network, so it needs no TLS. */
export function isLoopback({ hostname }: Pick<URL, 'hostname'>): boolean {
  return /^(localhost|127(\.\d+){3}|::1|\[::1\])$/i.test(hostname);
}

/** Throws URIError when the user or the password is not percent-encoded. */
export function getCredentials({ username, password }: URL): { user: string; pass: string } | undefined {
  return username ? { user: decodeURIComponent(username), pass: decodeURIComponent(password) } : undefined;
}

/** The host name or address, without the brackets around an IPv6 address. */
export function getHost({ hostname }: URL): string {
  return hostname.replace(/^\[|\]$/g, '');
}
