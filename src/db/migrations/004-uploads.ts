export const uploads = `
  CREATE TABLE CloudAccount (
    provider     TEXT PRIMARY KEY CHECK (provider IN ('icloud', 'dropbox', 'gdrive')),
    connected    INTEGER NOT NULL DEFAULT FALSE,
    accountLabel TEXT,
    connectedAt  INTEGER,
    -- Set from a Retry-After header.
    pausedUntil  INTEGER NOT NULL DEFAULT 0
  ) STRICT;

  INSERT INTO CloudAccount (provider) VALUES ('icloud'), ('dropbox'), ('gdrive');

  CREATE TABLE UploadJob (
    id         TEXT PRIMARY KEY,
    photoKey   INTEGER NOT NULL,
    -- As it was when the job was made. The photo is always found by its key.
    assetId    TEXT NOT NULL,
    provider   TEXT NOT NULL CHECK (provider IN ('dropbox', 'gdrive')),
    state      TEXT NOT NULL DEFAULT 'queued' CHECK (state IN ('queued', 'uploading', 'done', 'failed')),
    attempts   INTEGER NOT NULL DEFAULT 0,
    notBefore  INTEGER NOT NULL DEFAULT 0,
    fileName   TEXT NOT NULL,
    folder     TEXT NOT NULL,
    labels     TEXT NOT NULL CHECK (json_valid(labels)),
    remoteId   TEXT,
    remotePath TEXT,
    error      TEXT,
    createdAt  INTEGER NOT NULL
  ) STRICT;

  CREATE INDEX UploadJobByState ON UploadJob (state, provider, notBefore);
  CREATE INDEX UploadJobByPhoto ON UploadJob (photoKey);

  -- What has reached a cloud. It outlives the queue and follows the photo's key.
  CREATE TABLE Upload (
    photoKey     INTEGER NOT NULL,
    provider     TEXT NOT NULL REFERENCES CloudAccount (provider),
    accountLabel TEXT,
    remotePath   TEXT,
    PRIMARY KEY (photoKey, provider)
  ) STRICT, WITHOUT ROWID;
`;
