export const preferences = `
  CREATE TABLE Preferences (
    id                INTEGER PRIMARY KEY CHECK (id = 1),
    sortOrder         TEXT NOT NULL DEFAULT 'date_desc'
                      CHECK (sortOrder IN ('date_desc', 'date_asc', 'name', 'tag')),
    uploadFolder      TEXT NOT NULL DEFAULT '/Photos',
    appearance        TEXT NOT NULL DEFAULT 'system' CHECK (appearance IN ('system', 'light', 'dark')),
    wifiOnly          INTEGER NOT NULL DEFAULT FALSE,
    shareLocation     INTEGER NOT NULL DEFAULT FALSE,
    embedLabels       INTEGER NOT NULL DEFAULT TRUE,
    slideHintSeen     INTEGER NOT NULL DEFAULT FALSE,
    dateHintSeen      INTEGER NOT NULL DEFAULT FALSE,
    tidyCardDismissed INTEGER NOT NULL DEFAULT FALSE
  ) STRICT;

  INSERT INTO Preferences (id) VALUES (1);
`;
