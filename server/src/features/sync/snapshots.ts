import { sql, type RawBuilder } from 'kysely';

/** The text of a `pg_snapshot`: `xmin:xmax:ids of the transactions in progress`. */
export type Snapshot = string;

export function parseSnapshot(snapshot: Snapshot): { nextTxid: string; runningTxids: string } {
  const [, nextTxid = '0', runningTxids] = snapshot.split(':');
  return { nextTxid, runningTxids: `{${runningTxids}}` };
}

/** Equals `not pg_visible_in_snapshot(txid, snapshot)`, in a form that an index on `txid` serves. */
function isWrittenAfter(snapshot: Snapshot): RawBuilder<boolean> {
  const { nextTxid, runningTxids } = parseSnapshot(snapshot);
  return sql`(txid >= ${nextTxid}::xid8 or txid = any(${runningTxids}::xid8[]))`;
}

/** True for rows whose transaction committed between the snapshots, whenever that transaction began. */
export function isWrittenBetween(since: Snapshot, until: Snapshot): RawBuilder<boolean> {
  return sql`(${isWrittenAfter(since)} and not ${isWrittenAfter(until)})`;
}
