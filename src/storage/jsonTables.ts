import { bestEffort } from '../lib/async';
import type { Database } from './database';

/** Single values and short lists, each under its own key. Nearly all are needed at launch, so one query reads them. */
export async function openDocuments(db: Database) {
  const rows = await db.all<{ key: string; json: string }>('SELECT key, json FROM documents');
  const values = new Map<string, unknown>(rows.map(({ key, json }) => [key, JSON.parse(json)]));
  return {
    get: <T>(key: string) => values.get(key) as T | undefined,
    set(key: string, value: unknown): void {
      values.set(key, value);
      bestEffort(db.run('REPLACE INTO documents VALUES (?, ?)', [key, JSON.stringify(value)]));
    },
  };
}

/** The agent's own unsent work, in the order it was written. */
export function workTable<Row extends { id: string }>(db: Database, table: 'drafts' | 'writes' | 'unsent_replies') {
  return {
    all: () => db.json<Row>(`SELECT json FROM ${table} ORDER BY rowid`),
    get: async (id: string) => (await db.json<Row>(`SELECT json FROM ${table} WHERE id = ?`, id))[0],
    put: (row: Row) =>
      db.runFirst(`INSERT INTO ${table} VALUES (?, ?) ON CONFLICT DO UPDATE SET json = excluded.json`, [
        row.id,
        JSON.stringify(row),
      ]),
    remove: (id: string) => db.runFirst(`DELETE FROM ${table} WHERE id = ?`, [id]),
  };
}
export type WorkTable<Row extends { id: string }> = ReturnType<typeof workTable<Row>>;
