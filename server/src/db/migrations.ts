/** A database's version is how many of these it has run. Never change one that is released. */
export const migrations = [
  // 1
  `CREATE TABLE CloudGrant (
     handleHash   TEXT PRIMARY KEY,
     provider     TEXT NOT NULL,
     accountHash  TEXT NOT NULL,
     sealedToken  BLOB NOT NULL,
     usedAt       INTEGER NOT NULL
   ) STRICT;
   CREATE INDEX CloudGrantByAccount ON CloudGrant (accountHash);`,

  // 2
  `CREATE TABLE UploadAttempt (
     accountHash  TEXT NOT NULL,
     jobId        TEXT NOT NULL,
     checksum     TEXT NOT NULL,
     sealedReply  BLOB,
     startedAt    INTEGER NOT NULL,
     PRIMARY KEY (accountHash, jobId, checksum)
   ) STRICT, WITHOUT ROWID;`,
];
