import { FleetError } from '../../fleet/FleetError';

/** A rejection handler: a device that does not answer gives no observation. Other errors are rethrown. */
export function ignoreFleetError(error: unknown): null {
  if (error instanceof FleetError) return null;
  throw error;
}
