import { isSortedByName, type ParsedQuery, type RankRule, type RecordKind } from '@handrail/contract';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Actor } from '../../core/access/Actor';
import type { Database, Tables } from '../../core/database/database';
import { selectRecordsOfKind } from '../sync/selectRecordsOfKind';
import { buildIndexCondition, computeRank, containsWords, usesPrefixLookup } from './conditions';
import { listCommonRanks } from './listCommonRanks';

export interface Match {
  rank: number;
  sortKey: string;
  id: string;
}

type MatchQuery = SelectQueryBuilder<Tables, never, Match>;

interface RankSearch {
  rule: RankRule;
  matches: MatchQuery;
  isAfterCursor: RawBuilder<boolean>;
  limit: number;
}

const sortColumnsByKind: Record<RecordKind, string> = {
  device: 'sortName',
  customer: 'searchText',
  alert: 'createdAt',
  ticket: 'updatedAt',
  job: 'createdAt',
  notification: 'createdAt',
};

/** When at least one row in this many matches, reading in list order is cheaper than the search index. */
const scannedRowsPerMatch = 100;

/** The rows that an index holds in list order. Unlike those that the actor may see, their number bounds a scan. */
function selectOrderedRows(kind: RecordKind, actor: Actor): RawBuilder<unknown> {
  if (kind === 'device') return sql`(select * from devices where removed_at is null)`;
  if (kind === 'notification') return sql`(select * from notifications where account_id = ${actor.id})`;
  return sql.table(`${kind}s`);
}

/** Finds the best matches of one query among the records of one kind, without reading all of its matches. */
export class MatchFinder {
  private readonly table: RawBuilder<unknown>;
  private readonly sortKey: RawBuilder<string>;
  private readonly listOrder: RawBuilder<unknown>;
  private readonly matches: MatchQuery;

  constructor(
    private readonly database: Database,
    actor: Actor,
    private readonly kind: RecordKind,
    private readonly query: ParsedQuery,
    filter: RawBuilder<boolean>,
  ) {
    this.table = selectOrderedRows(kind, actor);
    this.sortKey = sql.ref(sortColumnsByKind[kind]);
    this.listOrder = isSortedByName(kind) ? sql`sort_key, id` : sql`sort_key desc, id desc`;
    this.matches = selectRecordsOfKind(database, actor, kind)
      .clearSelect()
      .select([computeRank(query).as('rank'), this.sortKey.as('sortKey'), sql<string>`id`.as('id')])
      .where(filter)
      .where(containsWords(query));
  }

  /** The best matches that follow `after`, in order. */
  async findMatches(after: Match | undefined, limit: number): Promise<Match[]> {
    const commonRanks = await listCommonRanks(this.database, this.kind, this.query);
    if (commonRanks.length === 0) return this.sortAllMatches(after, limit);

    const found: Match[] = [];
    for (const [rank, { rule }] of [...this.query.ranks.entries()].slice(after?.rank)) {
      const isAfterCursor = after?.rank === rank ? this.isAfter(after) : sql<boolean>`true`;
      const matches = this.matches.where(computeRank(this.query), '=', rank).where(isAfterCursor);
      const search = { rule, matches, isAfterCursor, limit: limit - found.length };
      found.push(...(await this.findInRank(search, commonRanks.includes(rank))));
      if (found.length === limit) break;
    }
    return found;
  }

  private isAfter({ sortKey, id }: Match): RawBuilder<boolean> {
    return sql`(${this.sortKey}, id) ${isSortedByName(this.kind) ? sql`>` : sql`<`} (${sortKey}, ${id})`;
  }

  private isCandidate(rule: RankRule): RawBuilder<boolean> {
    const condition = buildIndexCondition(rule, this.query);
    // Customers are few enough to need no search index.
    if (this.kind === 'customer') return sql`true`;
    if (this.kind !== 'device' || rule === 'startsName') return condition;
    return sql`id = any(array(select id from device_search_texts where ${condition}))`;
  }

  private sortAllMatches(after: Match | undefined, limit: number): Promise<Match[]> {
    const rank = computeRank(this.query);
    const isAfterCursor = after
      ? sql<boolean>`(${rank} > ${after.rank} or ${rank} = ${after.rank} and ${this.isAfter(after)})`
      : sql<boolean>`true`;
    return this.matches
      .where(this.isCandidate('isAnywhere'))
      .where(isAfterCursor)
      .orderBy(sql`rank, ${this.listOrder}`)
      .limit(limit)
      .execute();
  }

  private async findInRank(search: RankSearch, isCommon: boolean): Promise<Match[]> {
    const { rule, matches, limit } = search;
    const indexedMatches = matches.where(this.isCandidate(rule));
    // The index of this rule is already in list order.
    if (rule === 'startsName') return indexedMatches.orderBy(this.listOrder).limit(limit).execute();
    if (isCommon) {
      const firstMatches = await this.scanFirstRows(search);
      if (firstMatches.length === limit) return firstMatches;
      if (!isSortedByName(this.kind) && !usesPrefixLookup(rule, this.query)) {
        return this.execute(this.readByWeek({ ...search, matches: indexedMatches }));
      }
    }
    return this.execute(this.sortMatches(indexedMatches, limit));
  }

  private scanFirstRows({ matches, isAfterCursor, limit }: RankSearch): Promise<Match[]> {
    const firstRows = sql`select ${this.sortKey} as sort_key from ${this.table} as source
      where ${isAfterCursor} order by ${this.listOrder} limit ${limit * scannedRowsPerMatch}`;
    const boundedMatches = matches.where(
      sql<boolean>`${this.sortKey} between (select low from bounds) and (select high from bounds)`,
    );
    return this.execute(sql`
      with bounds as (select min(sort_key) as low, max(sort_key) as high from (${firstRows}) as first_rows)
      ${this.sortMatches(boundedMatches, limit)}`);
  }

  /** Stops at the newest week that fills the page. A lateral join keeps the order of its weeks. */
  private readByWeek({ matches, isAfterCursor, limit }: RankSearch): RawBuilder<Match> {
    const weekMatches = matches.where(sql<boolean>`array[get_week_number(${this.sortKey})] @> array[week]`);
    return sql`select matches.* from (
        select generate_series(get_week_number(max(${this.sortKey})), get_week_number(min(${this.sortKey})), -1) as week
        from ${this.table} as source where ${isAfterCursor}
      ) as weeks, lateral (${this.sortMatches(weekMatches, limit)}) as matches limit ${limit}`;
  }

  /** OFFSET 0 hides the order from the planner, which could otherwise scan the whole table in that order. */
  private sortMatches(matches: MatchQuery, limit: number): RawBuilder<Match> {
    return sql`select * from ${matches.offset(sql.lit(0))} as unsorted order by ${this.listOrder} limit ${limit}`;
  }

  private async execute(query: RawBuilder<Match>): Promise<Match[]> {
    return (await query.execute(this.database)).rows;
  }
}
