export type OverviewTables = Record<never, never>;
