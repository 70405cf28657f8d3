export const keywordScan = `
  -- What a keyword import has read so far, so that it can be stopped and resumed.
  CREATE TABLE KeywordScan (
    photoKey INTEGER PRIMARY KEY,
    found    TEXT NOT NULL CHECK (json_valid(found))
  ) STRICT;
`;
