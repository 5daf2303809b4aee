import { FleetError, type FleetErrorCode } from './FleetError';

/** A rejection handler that returns `fallback` for the listed error codes and rethrows any other error. */
export function recoverFrom<Fallback>(
  codes: FleetErrorCode[],
  fallback: Fallback,
): (error: unknown) => Fallback {
  return (error) => {
    if (error instanceof FleetError && codes.includes(error.code)) return fallback;
    throw error;
  };
}

/** A rejection handler for work on many devices: one device's failure is null, and a fleet outage ends the work. */
export function ignoreDeviceError(error: unknown): null {
  if (error instanceof FleetError && error.code !== 'unreachable') return null;
  throw error;
}

/** A rejection handler: a device that does not answer gives no observation. Other errors are rethrown. */
export function ignoreFleetError(error: unknown): null {
  if (error instanceof FleetError) return null;
  throw error;
}
