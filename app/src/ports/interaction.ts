import type { Unsubscribe } from './environment';

/** No method rejects, because the system's error messages contain the URL, which can be a secret. */
export interface Links {
  /** `scheme` has no colon or slashes. */
  canOpenScheme(scheme: string): Promise<boolean>;
  /** False when no app handled the URL. */
  openUrl(url: string): Promise<boolean>;
  /** Reports each `handrail://` link once, including the link that launched the app. */
  subscribeToIncoming(listener: (url: string) => void): Unsubscribe;
}

export interface Clipboard {
  copyText(text: string): Promise<void>;
}

export interface Toasts {
  showSuccess(message: string): void;
  showError(message: string): void;
}
