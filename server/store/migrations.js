/**
 * A database's version is how many of these it has had. Append to the list and never edit an
 * entry. A new format in gameFormats.js needs one too, so that older releases refuse the database.
 */
export const MIGRATIONS = [
  `CREATE TABLE games (
     id TEXT PRIMARY KEY,
     season_id TEXT NOT NULL,
     read_at INTEGER NOT NULL,
     ended_at INTEGER,
     record TEXT NOT NULL
   ) STRICT;
   CREATE INDEX games_by_season ON games (season_id);
   CREATE TABLE snapshots (
     kind TEXT NOT NULL,
     key TEXT NOT NULL,
     value TEXT NOT NULL,
     PRIMARY KEY (kind, key)
   ) STRICT;`,
  `-- Games may be of format 2. And 1.0 settled a past day on one empty reply, so those are read again.
   UPDATE snapshots SET value = json_set(value, '$.isSettled', json('false'))
   WHERE kind = 'schedule' AND iif(json_valid(value), json_array_length(value, '$.games'), NULL) = 0;`,
]
