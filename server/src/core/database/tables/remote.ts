export type RemoteTables = Record<never, never>;
