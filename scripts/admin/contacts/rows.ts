import { validatePhoneNumberLength, type CountryCode } from 'libphonenumber-js';
import { contactForm, contactHandleKeys, type ContactDraft } from '../../../src/domain/contact';
import { handleSchema, type Handle } from '../../../src/domain/handle';
import { MAX_PHONES } from '../../../src/domain/limits';
import { normalisePhone } from '../../../src/domain/phoneNumber';
import { Refusal } from '../../../src/domain/refusal';
import { SEPARATOR, valuesIn } from './cells';
import { readTable, type TableRow } from './table';

export type ImportedContact = ContactDraft & { handles: Handle[] };

function readPhone(cell: string, country: CountryCode): string {
  if (/^\+?\d([.,]\d+)?e\+?\d+$/i.test(cell)) {
    throw new Refusal(`a spreadsheet turned the number into ${cell} and lost digits. Format the column as text.`);
  }
  // The ways a spreadsheet keeps a number as text, and the ".0" of one that it did not.
  const typed = cell.replace(/^="(.*)"$|^'(.*)|^(\+?\d{7,})[.,]00?$/, '$1$2$3');
  if (typed.includes('/') && validatePhoneNumberLength(typed, country) === 'TOO_LONG') {
    throw new Refusal(`"${cell}" looks like several numbers. Give each its own column.`);
  }
  try {
    return normalisePhone(typed, country);
  } catch (error) {
    throw new Refusal(`"${cell}" is not a phone number. ${(error as Error).message}.`);
  }
}

function readHandle(text: string): Handle {
  const [channel, address] = text.split(/:(.*)/s);
  const handle = handleSchema.safeParse({ channel, address }).data;
  if (!handle) throw new Refusal(`"${text}" is not a handle such as webchat:visitor-1`);
  return handle;
}

function readContact(
  { cells, hasExtraCells, isOneCell }: TableRow,
  form: ReturnType<typeof contactForm>,
  country: CountryCode,
) {
  if (isOneCell) throw new Refusal('it is a line of text without columns');
  if (hasExtraCells) throw new Refusal('it has more cells than the header. A comma or semicolon may need quotes.');
  const nameParts = [...cells('first'), ...cells('middle'), ...cells('last')];
  // A Name column beside a Surname column is the first name.
  const [whole] = cells('name');
  const name =
    whole && cells('first').length === 0
      ? [whole, ...nameParts.filter((part) => !whole.includes(part))].join(' ')
      : whole;
  const phones = [
    ...new Set(
      cells('phone')
        .flatMap(valuesIn)
        .map((cell) => readPhone(cell, country)),
    ),
  ];
  const [email, ...otherEmails] = cells('email').flatMap(valuesIn);
  // What a contact has no room for is kept in its notes.
  const overflow = [...phones.slice(MAX_PHONES), ...otherEmails].map((value) => `Also: ${value}`);

  const { data, error } = form.safeParse({
    name: name ?? (nameParts.join(' ') || (cells('company')[0] ?? '')),
    phones: phones.slice(0, MAX_PHONES),
    email,
    notes: [...cells('notes'), ...overflow].join('\n'),
  });
  if (data) return { ...data, handles: cells('handles').flatMap((cell) => cell.split(SEPARATOR).map(readHandle)) };
  const [issue] = error.issues;
  if (issue?.path[0] === 'email') throw new Refusal(`"${email}" is not an e-mail address`);
  throw new Refusal(issue?.code === 'too_small' ? 'it has no name' : String(issue?.message));
}

/** Sorts a file's rows into contacts to add and rows to leave out, each with its reason. */
export function planImport(bytes: Uint8Array, country: CountryCode, existing: ImportedContact[]) {
  const form = contactForm(country);
  // A contact without a number has nothing unique, so it is a repeat only if the rest of it is the same.
  const identitiesOf = (contact: ImportedContact) =>
    contact.phones.length > 0 ? contact.phones : [[contact.name, ...contactHandleKeys(contact, country)].join(', ')];
  const holders = new Map(
    existing.flatMap((contact) => identitiesOf(contact).map((key) => [key, `the contact ${contact.name}`])),
  );
  const contacts: ImportedContact[] = [];
  const leftOut: string[] = [];

  for (const row of readTable(bytes)) {
    try {
      const contact = readContact(row, form, country);
      const identities = identitiesOf(contact);
      const taken = identities.find((key) => holders.has(key));
      if (taken) throw new Refusal(`${taken} already exists, in ${holders.get(taken)}`);
      identities.forEach((key) => holders.set(key, `row ${row.number}`));
      contacts.push(contact);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      leftOut.push(`Row ${row.number} left out: ${error.message}`);
    }
  }
  return { contacts, leftOut };
}
