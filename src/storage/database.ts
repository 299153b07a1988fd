import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteBindValue } from 'expo-sqlite';
import { createLane } from '../lib/async';
import { MIGRATIONS } from './migrations';

const fileOf = (agentId: string) => `agent-${agentId}.db`;

export async function openAgentDatabase(agentId: string, migrations = MIGRATIONS) {
  const db = await openDatabaseAsync(fileOf(agentId));
  const version = (await db.getFirstAsync<{ user_version: number }>('PRAGMA user_version'))?.user_version ?? 0;
  // An erased customer must not linger in free pages.
  await db.execAsync('PRAGMA secure_delete = ON');
  for (const [index, migration] of migrations.entries()) {
    if (index < version) continue;
    await db.withTransactionAsync(() => db.execAsync(`${migration}; PRAGMA user_version = ${index + 1}`));
  }

  // expo-sqlite runs statements on several threads, so a delete could overtake the insert before it.
  const inTurn = createLane();
  const workInTurn = createLane();
  const all = <Row>(sql: string, values: SQLiteBindValue[] = []) => inTurn(() => db.getAllAsync<Row>(sql, values));

  return {
    all,
    run: (sql: string, values: SQLiteBindValue[] = []): Promise<unknown> => inTurn(() => db.runAsync(sql, values)),
    /** For what the agent wrote, which must not wait behind a backlog of cached data while the app could be killed. */
    runFirst: (sql: string, values: SQLiteBindValue[]): Promise<unknown> => workInTurn(() => db.runAsync(sql, values)),
    close: () => workInTurn(() => inTurn(() => db.closeAsync())),

    /** For a query that selects a `json` column. */
    async json<T>(sql: string, ...values: SQLiteBindValue[]): Promise<T[]> {
      return (await all<{ json: string }>(sql, values)).map(({ json }) => JSON.parse(json) as T);
    },
  };
}
export type Database = Awaited<ReturnType<typeof openAgentDatabase>>;

export async function deleteAgentDatabase(agentId: string): Promise<void> {
  // Deleting a file that is not there throws, and a sign-out that was cut short comes here twice.
  await (await openDatabaseAsync(fileOf(agentId))).closeAsync();
  await deleteDatabaseAsync(fileOf(agentId));
}

/** Removes everything that came from the server, and keeps what the agent has written but not yet sent. */
export async function dropCachedData(agentId: string): Promise<void> {
  const db = await openAgentDatabase(agentId);
  for (const table of ['documents', 'conversations', 'threads', 'contacts']) await db.run(`DELETE FROM ${table}`);
  await db.close();
}
