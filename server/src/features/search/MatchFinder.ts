import { isSortedByName, type ParsedQuery, type RankRule, type RecordKind } from '@handrail/contract';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Actor } from '../../core/access/Actor';
import type { Database, Tables } from '../../core/database/database';
import type { AnyRecordQuery } from '../sync/selectRecordsOfKind';
import { buildIndexCondition, computeRank, containsWords, usesPrefixLookup } from './conditions';
import { estimateMatches } from './estimateMatches';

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
/** Dated rows are stored almost in list order, which makes reading many of them cheap. */
const minScannedDatedRowCount = 4000;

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
    private readonly actor: Actor,
    private readonly kind: RecordKind,
    private readonly query: ParsedQuery,
    records: AnyRecordQuery,
  ) {
    this.table = selectOrderedRows(kind, actor);
    this.sortKey = sql.ref(sortColumnsByKind[kind]);
    this.listOrder = isSortedByName(kind) ? sql`sort_key, id` : sql`sort_key desc, id desc`;
    this.matches = records
      .clearSelect()
      .select([computeRank(query).as('rank'), this.sortKey.as('sortKey'), sql<string>`id`.as('id')])
      .where(containsWords(query));
  }

  /** The best matches that follow `after`, in order. */
  async findMatches(after: Match | undefined, limit: number): Promise<Match[]> {
    // Customers are few enough to need no search index.
    if (this.kind === 'customer') return this.sortAcrossRanks(this.matches, after, limit);
    const { commonRanks, isScopeSmall } = await estimateMatches(
      this.database,
      this.actor,
      this.kind,
      this.query,
    );
    if (isScopeSmall) return this.sortAcrossRanks(this.matches, after, limit);
    if (commonRanks.length === 0)
      return this.sortAcrossRanks(this.matches.where(this.isCandidate()), after, limit);

    const found: Match[] = [];
    const pendingRanks: Promise<Match[]>[] = [];
    for (const [rank, { rule }] of [...this.query.ranks.entries()].slice(after?.rank)) {
      const isAfterCursor = after?.rank === rank ? this.isAfter(after) : sql<boolean>`true`;
      // The planner expects a bare equality to reject nearly every row, and would sort rather than read in order.
      const hasRank = sql<boolean>`coalesce(${computeRank(this.query)} = ${rank}, false)`;
      const matches = this.matches.where(hasRank).where(isAfterCursor);
      const search = { rule, matches, isAfterCursor, limit: limit - found.length };
      // The index condition of `isAnywhere`, the last rank, also finds the matches of every other.
      const isCommon = rule === 'isAnywhere' || commonRanks.includes(rank);
      pendingRanks.push(this.findInRank(search, isCommon));
      // A rare rank seldom fills the page, so the next rank does not wait for it.
      if (!isCommon) continue;
      found.push(...(await Promise.all(pendingRanks.splice(0))).flat());
      if (found.length >= limit) break;
    }
    return found.slice(0, limit);
  }

  private isAfter({ sortKey, id }: Match): RawBuilder<boolean> {
    return sql`(${this.sortKey}, id) ${isSortedByName(this.kind) ? sql`>` : sql`<`} (${sortKey}, ${id})`;
  }

  private isCandidate(): RawBuilder<boolean> {
    const condition = buildIndexCondition('isAnywhere', this.query);
    if (this.kind !== 'device') return condition;
    return sql`id = any(array(select id from device_search_texts where ${condition}))`;
  }

  private sortAcrossRanks(matches: MatchQuery, after: Match | undefined, limit: number): Promise<Match[]> {
    const rank = computeRank(this.query);
    const isAfterCursor = after
      ? sql<boolean>`(${rank} > ${after.rank} or ${rank} = ${after.rank} and ${this.isAfter(after)})`
      : sql<boolean>`true`;
    return matches
      .where(isAfterCursor)
      .orderBy(sql`rank, ${this.listOrder}`)
      .limit(limit)
      .execute();
  }

  private async findInRank(search: RankSearch, isCommon: boolean): Promise<Match[]> {
    const { rule, matches, limit } = search;
    const indexedMatches = matches.where(buildIndexCondition(rule, this.query));
    // The index of this rule is already in list order.
    if (rule === 'startsName') return indexedMatches.orderBy(this.listOrder).limit(limit).execute();
    if (isCommon) {
      const firstMatches = await this.execute(this.scanFirstRows(search));
      if (firstMatches.length === limit) return firstMatches;
    }
    if (this.kind === 'device') return this.execute(this.readByName(search, isCommon));
    return this.execute(
      isCommon && !usesPrefixLookup(rule, this.query)
        ? this.readByWeek({ ...search, matches: indexedMatches })
        : this.sortMatches(indexedMatches, limit),
    );
  }

  /** The first rows take the name of their table, so that `matches` reads them instead. */
  private scanFirstRows({ matches, isAfterCursor, limit }: RankSearch): RawBuilder<Match> {
    const rowCount = Math.max(
      limit * scannedRowsPerMatch,
      this.kind === 'device' ? 0 : minScannedDatedRowCount,
    );
    return sql`
      with ${sql.table(`${this.kind}s`)} as (
        select *, ${this.sortKey} as sort_key from ${this.table} as source
        where ${isAfterCursor} order by ${this.listOrder} limit ${rowCount}
      )
      ${matches.orderBy(this.listOrder).limit(limit)}`;
  }

  /** Sorts the candidates in their narrow table, and reads only as many devices as fill the page. */
  private readByName(
    { rule, matches, isAfterCursor, limit }: RankSearch,
    isCommon: boolean,
  ): RawBuilder<Match> {
    const candidates = sql`select id as candidate_id from device_search_texts
      where ${buildIndexCondition(rule, this.query)} and ${isAfterCursor} order by sort_name, id`;
    // The first candidates need only a top-N sort, and the second branch runs only if they do not fill the page.
    const firstCount = limit * scannedRowsPerMatch;
    const lazyCandidates = sql`(${candidates} limit ${firstCount}) union all (${candidates} offset ${firstCount})`;
    const candidateMatch = matches.where(sql<boolean>`id = candidate_id`).offset(sql.lit(0));
    return sql`select matches.* from (${isCommon ? lazyCandidates : candidates}) as candidates,
      lateral ${candidateMatch} as matches limit ${limit}`;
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
