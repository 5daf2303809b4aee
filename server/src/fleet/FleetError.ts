export type FleetErrorCode =
  /** The fleet server is unreachable, or the connection to it dropped. */
  | 'unreachable'
  /** The device is offline, or disconnected during the request. */
  | 'deviceOffline'
  | 'consentDenied'
  /** The fleet server refused the service account. */
  | 'refused'
  | 'unsupported'
  | 'timeout'
  | 'malformedResponse';

export class FleetError extends Error {
  constructor(
    readonly code: FleetErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'FleetError';
  }
}
