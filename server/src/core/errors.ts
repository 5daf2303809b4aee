import { ApiError, type FieldError } from '@handrail/contract';

/** Also the answer for a record that exists but is hidden from the caller. */
export function createNotFoundError(): ApiError {
  return new ApiError(404, 'notFound', "This record doesn't exist, or you can't see it");
}

export function createForbiddenError(): ApiError {
  return new ApiError(403, 'forbidden', "You don't have permission");
}

export function createValidationError(...errors: FieldError[]): ApiError {
  const detail = errors.map(({ field, message }) => `${field}: ${message}`).join('; ');
  return new ApiError(400, 'invalidRequest', detail, errors);
}

/** Refuses a change made on a stale copy. A request without `expectedVersion` is not checked. */
export function assertVersion(record: { version: number }, expectedVersion: number | undefined): void {
  if (expectedVersion !== undefined && expectedVersion !== record.version) {
    throw new ApiError(409, 'staleVersion', 'This changed while you were looking. Check it and try again.');
  }
}
