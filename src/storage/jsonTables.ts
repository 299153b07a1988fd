import type { Database } from './database';

/** Single values and short lists, each under its own key. */
export function documentStore(db: Database) {
  return {
    get: async <T>(key: string) => (await db.json<T>('SELECT json FROM documents WHERE key = ?', key))[0],
    set: (key: string, value: unknown) => db.run('REPLACE INTO documents VALUES (?, ?)', [key, JSON.stringify(value)]),
  };
}

/** The agent's own unsent work, in the order it was written. */
export function workTable<Row extends { id: string }>(db: Database, table: 'drafts' | 'writes' | 'unsent_replies') {
  return {
    all: () => db.json<Row>(`SELECT json FROM ${table} ORDER BY rowid`),
    get: async (id: string) => (await db.json<Row>(`SELECT json FROM ${table} WHERE id = ?`, id))[0],
    put: (row: Row) =>
      db.run(`INSERT INTO ${table} VALUES (?, ?) ON CONFLICT DO UPDATE SET json = excluded.json`, [
        row.id,
        JSON.stringify(row),
      ]),
    remove: (id: string) => db.run(`DELETE FROM ${table} WHERE id = ?`, [id]),
  };
}
export type WorkTable<Row extends { id: string }> = ReturnType<typeof workTable<Row>>;
