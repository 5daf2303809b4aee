import type { AppState } from '../../app/src/ports/environment';
import type { DeviceSecurity } from '../../app/src/ports/security';
import type { AuthenticationPrompt, PhonePlatform, PhoneStore, PromptResponse } from './phoneState';
import { suspendIfKilled } from './processFaults';

export interface AuthenticatorControls {
  /** Removing the passcode also removes the biometrics and destroys `key.gated`. */
  setPasscode(hasPasscode: boolean): void;
  setBiometrics(isEnrolled: boolean): void;
  /** With `wait`, each prompt stays in `pendingPrompt` until `answerPrompt` is called. */
  setPromptResponse(response: PromptResponse): void;
  answerPrompt(response: 'approve' | 'cancel'): void;
  setJailbroken(isJailbroken: boolean): void;
}

/** Android keeps a gated item whose key was destroyed; iOS deletes the item. */
export const invalidatedItemValue = '<invalidated>';

function getAppStateDuringPrompt(platform: PhonePlatform, prompt: AuthenticationPrompt): AppState {
  if (platform === 'ios') return 'inactive';
  return prompt.method === 'passcode' ? 'background' : 'active';
}

export function createAuthenticator(
  store: PhoneStore,
  platform: PhonePlatform,
): { port: DeviceSecurity; controls: AuthenticatorControls } {
  let resolvePrompt: ((response: PromptResponse) => void) | undefined;

  async function showPrompt(prompt: AuthenticationPrompt): Promise<boolean> {
    const { promptResponse, prompts } = store.getState();
    const responsePromise = new Promise<PromptResponse>((resolve) => {
      resolvePrompt = resolve;
      if (promptResponse !== 'wait') resolve(promptResponse);
    });
    const appStateDuringPrompt = getAppStateDuringPrompt(platform, prompt);
    store.setState({ pendingPrompt: prompt, prompts: [...prompts, prompt], appState: appStateDuringPrompt });
    const response = await responsePromise;
    await suspendIfKilled(store);
    store.setState(({ appState }) => ({
      pendingPrompt: null,
      appState: appState === appStateDuringPrompt ? 'active' : appState,
    }));
    return response === 'approve';
  }

  function removePasscode(): void {
    const { 'key.gated': gatedItem, ...ungatedItems } = store.getState().secureItems;
    const keepsItem = platform === 'android' && gatedItem !== undefined;
    store.setState({
      hasPasscode: false,
      hasBiometrics: false,
      secureItems: keepsItem ? { ...ungatedItems, 'key.gated': invalidatedItemValue } : ungatedItems,
    });
  }

  return {
    port: {
      hasPasscode: async () => store.getState().hasPasscode,
      isJailbroken: () => store.getState().isJailbroken,
      async authenticateOwner(title) {
        await suspendIfKilled(store);
        const { hasPasscode, hasBiometrics, appState, pendingPrompt } = store.getState();
        if (!hasPasscode || appState === 'background' || pendingPrompt) return false;
        return showPrompt({ title, method: hasBiometrics ? 'biometrics' : 'passcode' });
      },
    },
    controls: {
      setPasscode: (hasPasscode) => (hasPasscode ? store.setState({ hasPasscode }) : removePasscode()),
      setBiometrics: (hasBiometrics) => store.setState({ hasBiometrics }),
      setPromptResponse: (promptResponse) => store.setState({ promptResponse }),
      answerPrompt(response) {
        if (!store.getState().pendingPrompt)
          throw new Error('answerPrompt was called with no pending prompt');
        resolvePrompt?.(response);
      },
      setJailbroken: (isJailbroken) => store.setState({ isJailbroken }),
    },
  };
}
