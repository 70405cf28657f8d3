export const photos = `
  CREATE TABLE PhotoMeta (
    -- The row id, so that rows are appended however random the asset ids are.
    photoKey     INTEGER PRIMARY KEY,
    assetId      TEXT NOT NULL UNIQUE,
    name         TEXT CHECK (length(name) BETWEEN 1 AND 60 AND name = trim(name)),
    nameLower    TEXT CHECK ((nameLower IS NULL) = (name IS NULL)),
    takenAt      INTEGER NOT NULL,
    day          INTEGER NOT NULL,
    dateTokens   TEXT NOT NULL,
    updatedAt    INTEGER NOT NULL,
    creationTime INTEGER,
    filename     TEXT,
    width        INTEGER,
    height       INTEGER
  ) STRICT;

  CREATE INDEX PhotoMetaByDate ON PhotoMeta (takenAt, photoKey, day, assetId);
  CREATE INDEX PhotoMetaByName ON PhotoMeta (nameLower, name) WHERE name IS NOT NULL;

  CREATE TABLE LibraryState (
    -- The last key given to a photo, present or waiting.
    lastKey        INTEGER NOT NULL DEFAULT 0,
    -- The automatic copy of the labels is due while these differ.
    labelRevision  INTEGER NOT NULL DEFAULT 0,
    copiedRevision INTEGER NOT NULL DEFAULT 0
  ) STRICT;

  INSERT INTO LibraryState DEFAULT VALUES;
`;
