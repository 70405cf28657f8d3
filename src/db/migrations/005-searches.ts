export const searches = `
  CREATE TABLE SavedSearch (
    id        TEXT PRIMARY KEY,
    name      TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
    text      TEXT NOT NULL,
    filters   TEXT NOT NULL CHECK (json_valid(filters)),
    createdAt INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE RecentSearch (
    position INTEGER PRIMARY KEY,
    text     TEXT NOT NULL UNIQUE COLLATE NOCASE
  ) STRICT;
`;
