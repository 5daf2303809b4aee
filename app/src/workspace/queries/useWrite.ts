import { endpoints, type EndpointInput, type EndpointName, type EndpointResponse } from '@handrail/contract';
import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { usePorts } from '../../ports/PortsContext';
import { SessionClosedError } from '../../session/errors';
import { describeError } from '../describeError';
import { sendCreateRequest, type CreateOptions, type CreateResult } from '../sendCreateRequest';
import { useIsOnline } from '../useWorkspaceStatus';
import { useWorkspace } from '../Workspace';
import { useIsMountedRef } from './useIsMountedRef';

const repeatMessage = 'Counted as one with your earlier try';

export interface WriteOptions<Name extends EndpointName> extends CreateOptions {
  /** Shown as a toast. */
  successMessage?: string;
  /** Set when the screen shows `errorMessage` itself. Otherwise, or once unmounted, a failure is a toast. */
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

/** Calls an endpoint that changes something, then refreshes what is on screen, also after a refusal. */
export function useWrite<Name extends EndpointName>(
  name: Name,
  options: WriteOptions<Name> = {},
): Write<Name> {
  const { callEndpoint, queryClient, store } = useWorkspace();
  const { clock, cryptography, toasts } = usePorts();
  const inputsInFlight = useRef(new Set<string>());
  const isMounted = useIsMountedRef();

  const mutation = useMutation({
    async mutationFn(input: EndpointInput<Name>): Promise<CreateResult<Name>> {
      return 'creates' in endpoints[name]
        ? sendCreateRequest({ store, callEndpoint, clock, cryptography }, name, input, options)
        : { response: await callEndpoint(name, input), isRepeat: false };
    },
    async onSuccess({ response, isRepeat }, input) {
      // A person who meant to run something a second time must learn that it ran once.
      const message = isRepeat && !options.draftKey ? repeatMessage : options.successMessage;
      if (message) toasts.showSuccess(message);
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
