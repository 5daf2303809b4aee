import {
  ApiError,
  endpoints,
  type EndpointInput,
  type EndpointName,
  type EndpointResponse,
} from '@handrail/contract';
import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { usePorts } from '../../ports/PortsContext';
import { SessionClosedError } from '../../session/errors';
import { describeError } from '../describeError';
import { useIsOnline } from '../useWorkspaceStatus';
import { useWorkspace } from '../Workspace';

interface WriteOptions<Name extends EndpointName> {
  /** Shown as a toast. */
  successMessage?: string;
  /** Set when the screen shows `errorMessage` itself. Otherwise a failure is shown as a toast. */
  showsErrorInline?: boolean;
  onSuccess?: (response: EndpointResponse<Name>, input: EndpointInput<Name>) => unknown;
  onError?: (error: Error) => void;
}

export interface Write<Name extends EndpointName> {
  /** Ignored while an identical write is in flight, which absorbs a double tap. */
  submit: (input: EndpointInput<Name>) => void;
  isPending: boolean;
  /** Writes are disabled offline, never queued. */
  isDisabled: boolean;
  errorMessage: string | undefined;
  clearError: () => void;
}

interface Attempt {
  inputJson: string;
  isInFlight: boolean;
  idempotencyKey?: string;
}

/** Calls an endpoint that changes something, then refreshes what is on screen, also after a refusal. */
export function useWrite<Name extends EndpointName>(
  name: Name,
  options: WriteOptions<Name> = {},
): Write<Name> {
  const { callEndpoint, queryClient } = useWorkspace();
  const { cryptography, toasts } = usePorts();
  const lastAttempt = useRef<Attempt>(null);

  const mutation = useMutation({
    async mutationFn({ input, attempt }: { input: EndpointInput<Name>; attempt: Attempt }) {
      if ('creates' in endpoints[name]) attempt.idempotencyKey ??= await cryptography.generateRandomHex(16);
      return callEndpoint(name, input, { idempotencyKey: attempt.idempotencyKey });
    },
    async onSuccess(response, { input }) {
      if (options.successMessage) toasts.showSuccess(options.successMessage);
      await options.onSuccess?.(response, input);
    },
    onError(error) {
      if (error instanceof SessionClosedError) return;
      if (!options.showsErrorInline) toasts.showError(describeError(error));
      options.onError?.(error);
    },
    onSettled(_response, error, { attempt }) {
      attempt.isInFlight = false;
      // Without a definite answer the server may have acted, so a retry must carry the same key.
      if (!error || (error instanceof ApiError && error.status < 500)) attempt.idempotencyKey = undefined;
      void queryClient.invalidateQueries({ queryKey: ['server'] });
    },
  });

  function submit(input: EndpointInput<Name>): void {
    const inputJson = JSON.stringify(input);
    const previous = lastAttempt.current?.inputJson === inputJson ? lastAttempt.current : undefined;
    if (previous?.isInFlight) return;
    lastAttempt.current = { inputJson, isInFlight: true, idempotencyKey: previous?.idempotencyKey };
    mutation.mutate({ input, attempt: lastAttempt.current });
  }

  return {
    submit,
    isPending: mutation.isPending,
    isDisabled: !useIsOnline(),
    errorMessage: mutation.error ? describeError(mutation.error) : undefined,
    clearError: mutation.reset,
  };
}
