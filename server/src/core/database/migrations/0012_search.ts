const timeColumnsByTable = {
  alerts: 'created_at',
  tickets: 'updated_at',
  jobs: 'created_at',
  notifications: 'created_at',
};

// In kilobytes. Every search reads the whole pending list, which at the default of 4 MB would dominate its time.
const storage = 'with (gin_pending_list_limit = 256)';

export const search = `
-- Every two adjacent characters of a word start one of its entries, so a prefix query finds them.
-- pg_trgm cannot search for two characters, and ignores punctuation.
-- These functions are not marked parallel safe, because starting workers takes longer than a search.
create function extract_trigrams(search_text text) returns tsvector
language sql immutable cost 5000
return array_to_tsvector(array(
  select substr(word, generate_series(1, length(word) - 1), 3)
  from unnest(string_to_array(replace(search_text, chr(10), ' '), ' ')) as word
));

-- The cast truncates each field to fit an index entry.
create function extract_fields(search_text text) returns varchar[]
language sql immutable cost 500
return string_to_array(search_text, chr(10))::varchar(100)[];

create function get_week_number(instant timestamptz) returns integer
language sql immutable
return floor(date_part('epoch', instant - timestamptz 'epoch') / 604800);

create index devices_search on devices using gin (
  extract_trigrams(search_text), extract_fields(search_text), extract_trigrams(split_part(search_text, chr(10), 1))
) ${storage};
${Object.entries(timeColumnsByTable)
  .map(
    ([table, timeColumn]) => `create index ${table}_search on ${table} using gin (
  extract_trigrams(search_text), extract_fields(search_text), (array[get_week_number(${timeColumn})])
) ${storage};`,
  )
  .join('\n')}

-- No foreign key, so that authenticating a request never waits for a lock on its account.
create table access_revisions (
  account_id bigint primary key,
  access_version text not null,
  revision integer not null default 1
);
`;
