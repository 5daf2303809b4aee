export type Unsubscribe = () => void;

export interface BuildSettings {
  /** URL schemes accepted in a workspace address. The first is assumed when none is typed. */
  workspaceSchemes: readonly ['https' | 'http', ...('https' | 'http')[]];
  /** Prefills the sign-in form. */
  defaultWorkspaceHost: string;
  /** Null while the companion viewer is unreleased. */
  companionStoreUrl: string | null;
  /** Identifies this phone in the list of signed-in phones, for example "iPhone, iOS 26.1". */
  phoneName: string;
  appVersion: string;
}

export interface Clock {
  /** Milliseconds since the epoch. The user can change it. */
  getWallTime(): number;
  /** Milliseconds since an arbitrary origin. It never decreases, but pauses while the phone sleeps. */
  getMonotonicTime(): number;
}

export type AppState = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  getState(): AppState;
  subscribe(listener: (state: AppState) => void): Unsubscribe;
}

/** Whether the phone has any network. It says nothing about the workspace being reachable. */
export interface Connectivity {
  isConnected(): boolean;
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}
