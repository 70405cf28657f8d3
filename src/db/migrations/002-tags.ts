export const tags = `
  CREATE TABLE Tag (
    id         TEXT PRIMARY KEY,
    label      TEXT NOT NULL
               CHECK (length(label) BETWEEN 1 AND 30 AND label = trim(label) AND instr(label, ',') = 0),
    labelLower TEXT NOT NULL UNIQUE,
    createdAt  INTEGER NOT NULL,
    usedAt     INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE PhotoTag (
    assetId TEXT NOT NULL REFERENCES PhotoMeta (assetId) ON UPDATE CASCADE ON DELETE CASCADE,
    tagId   TEXT NOT NULL REFERENCES Tag (id) ON DELETE CASCADE,
    PRIMARY KEY (assetId, tagId)
  ) STRICT, WITHOUT ROWID;

  CREATE INDEX PhotoTagByTag ON PhotoTag (tagId);

  CREATE TRIGGER PhotoTagLimit AFTER INSERT ON PhotoTag
  WHEN (SELECT count(*) FROM PhotoTag WHERE assetId = NEW.assetId) > 5
  BEGIN
    SELECT RAISE(ABORT, 'A photo has at most 5 tags');
  END;

  -- Lets a saved search follow a tag into the one it was merged with.
  CREATE TABLE TagMerge (fromId TEXT PRIMARY KEY, intoId TEXT NOT NULL) STRICT;
`;
