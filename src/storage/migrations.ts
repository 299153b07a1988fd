/** Migration n takes a database from `user_version` n to n + 1. A released one is never edited: add the next. */
export const MIGRATIONS = [
  `
  CREATE TABLE documents (key TEXT PRIMARY KEY, json TEXT NOT NULL);
  CREATE TABLE conversations (
    id TEXT PRIMARY KEY,
    state TEXT NOT NULL,
    assignee_id TEXT,
    last_message_at REAL NOT NULL,
    json TEXT NOT NULL
  );
  CREATE TABLE threads (
    conversation_id TEXT PRIMARY KEY,
    last_message_at REAL NOT NULL,
    search_text TEXT NOT NULL,
    json TEXT NOT NULL
  );
  CREATE TABLE contacts (id TEXT PRIMARY KEY, sort_name TEXT NOT NULL, json TEXT NOT NULL);
  CREATE TABLE drafts (id TEXT PRIMARY KEY, json TEXT NOT NULL);
  CREATE TABLE writes (id TEXT PRIMARY KEY, json TEXT NOT NULL);
  CREATE TABLE unsent_replies (id TEXT PRIMARY KEY, json TEXT NOT NULL);
  `,
];
