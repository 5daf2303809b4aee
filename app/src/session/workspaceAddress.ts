import { z } from 'zod';
import type { BuildSettings } from '../ports/environment';

const addressPattern =
  /^(?:([a-z][a-z\d+.-]*):\/\/)?(\[[\da-f:.]+\]|[^/:?#]+)(?::(\d{1,5}))?(\/[^\s?#\\]*)?(?:[?#].*)?$/i;
const hostPattern = /^(?:\[[\da-f:.]+\]|[\w\u00c0-\ud7ff-]+(?:\.[\w\u00c0-\ud7ff-]+)*)$/;
/** Zero-width and direction marks, which arrive with text copied from a message. */
const invisibleCharacters = /[\u200b-\u200f\u202a-\u202e\u2060\ufeff]/g;
const maxPort = 65_535;

/** Parses a typed address into a base URL with a lower-case scheme and host, and no trailing slash. */
export function defineWorkspaceAddress(
  schemes: BuildSettings['workspaceSchemes'],
): z.ZodType<string, string> {
  return z
    .string()
    .max(500, 'Use at most 500 characters')
    .transform((text, context) => {
      const cleanText = text.normalize('NFKC').replace(invisibleCharacters, '').trim();
      const [, typedScheme = schemes[0], typedHost = '', port, path = ''] =
        addressPattern.exec(cleanText) ?? [];
      const host = typedHost.toLowerCase().replace(/\.$/, '');
      if (!hostPattern.test(host) || Number(port) < 1 || Number(port) > maxPort) {
        context.addIssue('Enter an address like rmm.example.com');
        return z.NEVER;
      }
      const scheme = schemes.find((allowedScheme) => allowedScheme === typedScheme.toLowerCase());
      if (!scheme) {
        context.addIssue(`The address must start with ${schemes[0]}://`);
        return z.NEVER;
      }
      return `${scheme}://${host}${port ? `:${port}` : ''}${path.replace(/\/+$/, '')}`;
    });
}
