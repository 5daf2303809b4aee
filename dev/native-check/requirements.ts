/** Whether each requirement is met, keyed by its description. */
export type Requirements = Record<string, boolean | undefined>;

/** Reads a file by its path relative to app/. */
export type ReadAppFile = (relativePath: string) => Promise<string>;

export function listUnmetRequirements(requirements: Requirements): string[] {
  return Object.keys(requirements).filter((description) => !requirements[description]);
}
