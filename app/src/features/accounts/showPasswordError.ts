import { ApiError } from '@handrail/contract';
import { describeError } from '../../workspace/describeError';

type SetFormError = (name: 'currentPassword' | 'root', error: { message: string }) => void;

/** Puts a refusal of `currentPassword` beside that field, and any other failure on the form as a whole. */
export function showPasswordError(error: Error, setError: SetFormError): void {
  const fieldError =
    error instanceof ApiError && error.errors.find(({ field }) => field === 'currentPassword');
  if (fieldError) setError('currentPassword', { message: fieldError.message });
  else setError('root', { message: describeError(error) });
}
