import { defaultSignInDuration, signInDurations } from '@handrail/contract';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { PreferenceStore } from '../../ports/preferences';
import { parseJson } from './parseJson';

/** Each field falls back alone, so one damaged or unknown value does not reset the others. */
const preferencesSchema = z.object({
  version: z.literal(1).catch(1),
  signInDuration: z.enum(signInDurations).catch(defaultSignInDuration),
  /** Null until the user chooses. */
  viewer: z.enum(['companion', 'alternative']).nullable().catch(null),
  isCompanionConfirmed: z.boolean().catch(false),
  /** Prefills the sign-in form. */
  lastWorkspaceHost: z.string().nullable().catch(null),
});
export type Preferences = z.output<typeof preferencesSchema>;

/** The choices that survive sign-out. */
export class SavedPreferences {
  readonly values = createStore<Preferences>(() => preferencesSchema.parse({}));

  constructor(private readonly storage: PreferenceStore) {}

  /** Resolves to false when nothing was saved since the app was installed. */
  async load(): Promise<boolean> {
    const text = await this.storage.readText();
    this.values.setState(parseJson(preferencesSchema, text) ?? {});
    return text !== null;
  }

  /** `changes` apply at once, and last until the next launch even when the write rejects. */
  update(changes: Partial<Preferences>): Promise<void> {
    this.values.setState(changes);
    return this.storage.writeText(JSON.stringify(this.values.getState()));
  }
}
