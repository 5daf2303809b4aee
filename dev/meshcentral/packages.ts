import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { SetupError } from '../workspace/SetupError';

/** Resolves a file of the large packages that the root `npm ci` leaves out. */
export function resolvePackageFile(relativePath: string): string {
  const path = fileURLToPath(new URL(`node_modules/${relativePath}`, import.meta.url));
  if (!existsSync(path)) {
    throw new SetupError(
      'MeshCentral is not installed. Run "npm ci --prefix dev/meshcentral" (about 750 MB).',
    );
  }
  return path;
}
