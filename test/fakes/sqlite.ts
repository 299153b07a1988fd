// expo-sqlite's interface over real SQLite, in real files.
import { Database } from 'node-sqlite3-wasm';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const folder = mkdtempSync(join(tmpdir(), 'hailwell-'));

export async function openDatabaseAsync(name: string) {
  const db = new Database(join(folder, name));
  return {
    execAsync: async (sql) => db.exec(sql),
    runAsync: async (sql, values) => db.run(sql, values),
    getAllAsync: async (sql, values) => db.all(sql, values),
    getFirstAsync: async (sql) => db.get(sql),
    closeAsync: async () => db.close(),
    async withTransactionAsync(task) {
      db.exec('BEGIN');
      try {
        await task();
        db.exec('COMMIT');
      } catch (error) {
        db.exec('ROLLBACK');
        throw error;
      }
    },
  };
}

export const deleteDatabaseAsync = async (name: string) => rmSync(join(folder, name));
