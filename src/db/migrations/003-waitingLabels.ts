export const waitingLabels = `
  CREATE TABLE WaitingPhoto (
    photoKey     INTEGER PRIMARY KEY,
    assetId      TEXT NOT NULL,
    -- It came from a backup, perhaps of another platform.
    imported     INTEGER NOT NULL DEFAULT FALSE,
    name         TEXT CHECK (length(name) BETWEEN 1 AND 60 AND name = trim(name)),
    nameLower    TEXT CHECK ((nameLower IS NULL) = (name IS NULL)),
    takenAt      INTEGER NOT NULL,
    day          INTEGER NOT NULL,
    creationTime INTEGER,
    filename     TEXT,
    width        INTEGER,
    height       INTEGER,
    waitingSince INTEGER NOT NULL,
    expiresAt    INTEGER
  ) STRICT;

  CREATE TABLE WaitingTag (
    photoKey INTEGER NOT NULL REFERENCES WaitingPhoto (photoKey) ON DELETE CASCADE,
    tagId    TEXT NOT NULL REFERENCES Tag (id) ON DELETE CASCADE,
    PRIMARY KEY (photoKey, tagId)
  ) STRICT, WITHOUT ROWID;

  CREATE INDEX WaitingTagByTag ON WaitingTag (tagId);

  CREATE TRIGGER WaitingTagLimit AFTER INSERT ON WaitingTag
  WHEN (SELECT count(*) FROM WaitingTag WHERE photoKey = NEW.photoKey) > 5
  BEGIN
    SELECT RAISE(ABORT, 'A photo has at most 5 tags');
  END;
`;
