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

-- A copy of devices.search_text. Indexing the column itself would index it again at every change of status.
create table device_search_texts (
  id bigint primary key,
  search_text text collate "C" not null,
  sort_name text collate "C" not null
);
create index devices_search on device_search_texts using gin (
  extract_trigrams(search_text), extract_fields(search_text), extract_trigrams(split_part(search_text, chr(10), 1))
) ${storage};

create function copy_device_search_text() returns trigger language plpgsql as $$
begin
  if new.search_text is distinct from old.search_text then
    insert into device_search_texts values (new.id, new.search_text, new.sort_name)
    on conflict (id) do update set search_text = excluded.search_text, sort_name = excluded.sort_name;
  end if;
  return null;
end $$;
create trigger copy_search_text after insert or update of search_text on devices
  for each row execute function copy_device_search_text();

-- GIN intersects its columns in order, so the week comes first and ends the scan with its last row.
${Object.entries(timeColumnsByTable)
  .map(
    ([table, timeColumn]) => `create index ${table}_search on ${table} using gin (
  (array[get_week_number(${timeColumn})]), extract_trigrams(search_text), extract_fields(search_text)
) ${storage};`,
  )
  .join('\n')}

-- The distinct search texts of alerts and of jobs, with every digit as 0. Titles, labels and naming schemes
-- repeat, so this small table proves that words never occur together without reading each word's rows.
-- It allows duplicates, because a unique index would make concurrent writers wait for each other.
create table search_patterns (kind text not null, search_text text collate "C" not null);
create index on search_patterns using hash (search_text);
create index on search_patterns using gin (extract_trigrams(search_text)) with (fastupdate = off);

create function insert_search_pattern() returns trigger language plpgsql as $$
declare
  pattern text := translate(new.search_text, '123456789', '000000000');
begin
  if not exists (select from search_patterns where search_text = pattern and kind = tg_argv[0]) then
    insert into search_patterns values (tg_argv[0], pattern);
  end if;
  return null;
end $$;
create trigger insert_search_pattern after insert or update of search_text on alerts
  for each row execute function insert_search_pattern('alert');
create trigger insert_search_pattern after insert or update of search_text on jobs
  for each row execute function insert_search_pattern('job');

-- Logical replication and bulk loads skip ordinary triggers, and their rows would then not be found.
alter table devices enable always trigger copy_search_text;
alter table alerts enable always trigger insert_search_pattern;
alter table jobs enable always trigger insert_search_pattern;

-- No foreign key, so that authenticating a request never waits for a lock on its account.
create table access_revisions (
  account_id bigint primary key,
  access_version text not null,
  revision integer not null default 1
);
`;
