import { endpoints, type EndpointInput, type EndpointName, type EndpointResponse } from '@handrail/contract';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { usePorts } from '../../ports/PortsContext';
import { SessionClosedError } from '../../session/errors';
import { describeError } from '../describeError';
import { registerDraftAttempt, type CreateAttempt } from '../drafts';
import { useIsOnline } from '../useWorkspaceStatus';
import { useWorkspace } from '../Workspace';

export interface WriteOptions<Name extends EndpointName> {
  /** Shown as a toast. */
  successMessage?: string;
  /** Set when the screen shows `errorMessage` itself. Otherwise, or once unmounted, a failure is a toast. */
  showsErrorInline?: boolean;
  /** The draft that the input comes from. The idempotency key is stored with it, and lasts as long. */
  draftKey?: string;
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

/** Calls an endpoint that changes something, then refreshes what is on screen, also after a refusal. */
export function useWrite<Name extends EndpointName>(
  name: Name,
  options: WriteOptions<Name> = {},
): Write<Name> {
  const { callEndpoint, queryClient, store } = useWorkspace();
  const { cryptography, toasts } = usePorts();
  const inputsInFlight = useRef(new Set<string>());
  const lastAttempt = useRef<CreateAttempt>(null);
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => void (isMounted.current = false);
  }, []);

  /** The server may have acted on any earlier attempt with this input, so its key is reused until one succeeds. */
  async function getIdempotencyKey(inputJson: string): Promise<string> {
    const attempt =
      lastAttempt.current?.inputJson === inputJson
        ? lastAttempt.current
        : { inputJson, idempotencyKey: await cryptography.generateRandomHex(16) };
    lastAttempt.current = options.draftKey
      ? await registerDraftAttempt(store, options.draftKey, attempt).catch(() => attempt)
      : attempt;
    return lastAttempt.current.idempotencyKey;
  }

  const mutation = useMutation({
    async mutationFn(input: EndpointInput<Name>) {
      if (!('creates' in endpoints[name])) return callEndpoint(name, input);
      return callEndpoint(name, input, { idempotencyKey: await getIdempotencyKey(JSON.stringify(input)) });
    },
    async onSuccess(response, input) {
      lastAttempt.current = null;
      if (options.successMessage) toasts.showSuccess(options.successMessage);
      await options.onSuccess?.(response, input);
    },
    onError(error) {
      if (error instanceof SessionClosedError) return;
      if (!options.showsErrorInline || !isMounted.current) toasts.showError(describeError(error));
      options.onError?.(error);
    },
    onSettled(_response, _error, input) {
      inputsInFlight.current.delete(JSON.stringify(input));
      void queryClient.invalidateQueries({ queryKey: ['server'] });
    },
  });

  function submit(input: EndpointInput<Name>): void {
    const inputJson = JSON.stringify(input);
    if (inputsInFlight.current.has(inputJson)) return;
    inputsInFlight.current.add(inputJson);
    mutation.mutate(input);
  }

  return {
    submit,
    isPending: mutation.isPending,
    isDisabled: !useIsOnline(),
    errorMessage: mutation.error ? describeError(mutation.error) : undefined,
    clearError: mutation.reset,
  };
}
