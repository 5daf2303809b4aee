export interface ApiFailureReport {
  /** The endpoint's name in the contract. Never a URL, which would contain the host and search text. */
  endpointName: string;
  code: string;
  status: number | null;
}

export interface CrashReporter {
  setUserId(userId: string | null): void;
  reportError(error: unknown): void;
  reportApiFailure(report: ApiFailureReport): void;
}
