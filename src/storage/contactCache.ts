import { sortName, type Contact } from '../domain/contact';
import { OFFLINE_CONTACTS } from '../domain/limits';
import type { Database } from './database';

export function contactCache(db: Database) {
  const put = (contacts: Contact[]) =>
    db.run(`REPLACE INTO contacts SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(?)`, [
      JSON.stringify(contacts.map((contact) => [contact.id, sortName(contact.name), contact])),
    ]);

  return {
    put,
    all: () => db.json<Contact>('SELECT json FROM contacts ORDER BY sort_name, id'),
    get: async (id: string) => (await db.json<Contact>('SELECT json FROM contacts WHERE id = ?', id))[0],
    remove: (id: string) => db.run('DELETE FROM contacts WHERE id = ?', [id]),

    async withNumber(number: string) {
      const sql = `SELECT contacts.json FROM contacts, json_each(contacts.json, '$.phones') WHERE value = ?`;
      return (await db.json<Contact>(sql, number))[0];
    },

    /** Takes the start of the list by name. Whatever else sorts within it, or after a complete list, is gone. */
    async putFirst(contacts: Contact[], isComplete: boolean) {
      const kept = contacts.slice(0, OFFLINE_CONTACTS);
      await put(kept);
      await db.run('DELETE FROM contacts WHERE id NOT IN (SELECT value FROM json_each(?)) AND (? OR sort_name < ?)', [
        JSON.stringify(kept.map(({ id }) => id)),
        Number(isComplete),
        sortName(kept.at(-1)?.name ?? ''),
      ]);
    },
  };
}
