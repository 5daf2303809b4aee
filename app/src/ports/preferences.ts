/** One unencrypted document that survives sign-out and is deleted by uninstalling. */
export interface PreferenceStore {
  /** Null on the first launch after an installation. */
  readText(): Promise<string | null>;
  writeText(text: string): Promise<void>;
}
