export const counterColumns = [
  'online',
  'offline',
  'warning',
  'critical',
  'attention',
  'openAlerts',
] as const;
export type Counters = Record<(typeof counterColumns)[number], number>;

export interface OverviewTables {
  groupCountDeltas: Counters & { groupId: string };
}
