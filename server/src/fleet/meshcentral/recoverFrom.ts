import { FleetError, type FleetErrorCode } from '../FleetError';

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
