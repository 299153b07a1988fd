import type { CountryCode } from 'libphonenumber-js';
import { z } from 'zod';
import { clip, instant, oneLine, orNull } from './fields';
import { emailKey, handleKey, handleSchema, phoneKey, type Handle } from './handle';
import { MAX_NAME_LENGTH, MAX_PHONES, MAX_TEXT_LENGTH } from './limits';
import { isOutsideNumber, normalisePhone } from './phoneNumber';
import { Refusal } from './refusal';
import { fold, searchKeys } from './search';

export const contactSchema = z.object({
  id: z.string(),
  workspaceId: z.string(),
  name: z.string(),
  phones: z.array(z.string()),
  email: orNull(z.string()),
  handles: z.array(handleSchema),
  notes: orNull(z.string()),
  createdBy: orNull(z.string()),
  updatedAt: instant,
});
export type Contact = z.infer<typeof contactSchema>;
export type ContactDraft = Pick<Contact, 'name' | 'phones' | 'email' | 'notes'>;

export const emailAddress = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'This e-mail address is too long')
  .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, 'Enter an e-mail address such as name@example.com');

const unlessBlank = <T extends z.ZodType<string, string>>(schema: T) =>
  z
    .string()
    .nullish()
    .transform((text) => text?.trim() || null)
    .pipe(schema.nullable());

/** The one set of rules for the contact form, the server and the importer. */
export function contactForm(country: CountryCode) {
  const phone = z.string().transform((input, context) => {
    try {
      return input.trim() && normalisePhone(input, country);
    } catch (error) {
      context.addIssue((error as Refusal).message);
      return z.NEVER;
    }
  });
  return z.object({
    name: z
      .string()
      .overwrite(oneLine)
      .min(1, 'Enter a name')
      .max(MAX_NAME_LENGTH, 'A name has at most 200 characters'),
    phones: z
      .array(phone)
      .transform((phones) => [...new Set(phones.filter(Boolean))])
      .refine((phones) => phones.length <= MAX_PHONES, `A contact has at most ${MAX_PHONES} numbers`),
    email: unlessBlank(emailAddress),
    notes: unlessBlank(z.string().max(MAX_TEXT_LENGTH, 'Notes have at most 4,000 characters')),
  });
}

type Reachable = Pick<Contact, 'name' | 'phones' | 'email' | 'handles'>;

export function contactTexts({ name, phones, email, handles }: Reachable): string[] {
  return [...phones, name, email ?? '', ...handles.map(({ address }) => address)];
}

export function contactHandleKeys({ phones, email, handles }: Reachable, country: CountryCode): string[] {
  const keys = [...phones.map(phoneKey), ...handles.map((handle) => handleKey(handle, country))];
  return [...new Set(email ? [...keys, emailKey(email)] : keys)];
}

export const sortName = (name: string) => clip(fold(name), MAX_NAME_LENGTH);

export const byName = (a: Contact, b: Contact) => (sortName(a.name) < sortName(b.name) ? -1 : 1);

/** A draft with the fields that lists, search and sender matching query. */
export function indexedContact(draft: ContactDraft, handles: Handle[], country: CountryCode) {
  const contact = { ...draft, handles };
  return {
    ...contact,
    sortName: sortName(draft.name),
    searchKeys: searchKeys(contactTexts(contact)),
    handleKeys: contactHandleKeys(contact, country),
  };
}

export function numberChanges(before: string[], after: string[]) {
  return {
    added: after.filter((number) => !before.includes(number)),
    dropped: before.filter((number) => !after.includes(number)),
  };
}

export const duplicateOf = (contactId: string) => new Refusal('Contact already exists', contactId);

export function mayEditContact(contact: Contact, agent: { id: string; isSupervisor: boolean }): boolean {
  return agent.isSupervisor || (contact.createdBy ?? agent.id) === agent.id;
}

/** Every way to write to a contact. An address the customer used wins over another spelling of it. */
export function waysToMessage(contact: Contact, country: CountryCode): Handle[] {
  const ways = new Map<string, Handle>();
  const add = (handle: Handle) => ways.set(`${handle.channel} ${handleKey(handle, country)}`, handle);
  for (const address of contact.phones.filter(isOutsideNumber)) {
    add({ channel: 'whatsapp', address });
    add({ channel: 'sms', address });
  }
  if (contact.email) add({ channel: 'email', address: contact.email });
  contact.handles.forEach(add);
  return [...ways.values()];
}
