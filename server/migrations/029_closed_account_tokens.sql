-- Lets a phone learn that its account was closed, and delete its drafts. No row names its account.
CREATE TABLE closed_account_tokens (
  refresh_hash TEXT PRIMARY KEY
) STRICT, WITHOUT ROWID;
