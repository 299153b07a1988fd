import { stringify } from 'csv-stringify/sync';
import { byName, type Contact } from '../../../src/domain/contact';
import { MAX_PHONES } from '../../../src/domain/limits';
import { defuse, SEPARATOR } from './cells';

export function toCsv(all: Contact[]): string {
  const slots = Array.from({ length: MAX_PHONES }, (_, index) => index);
  const header = ['Name', ...slots.map((slot) => `Phone ${slot + 1}`), 'E-mail', 'Handles', 'Notes'];
  const rows = [...all].sort(byName).map(({ name, phones, email, handles, notes }) => {
    const handleList = handles.map(({ channel, address }) => `${channel}:${address}`).join(SEPARATOR);
    return [name, ...slots.map((slot) => phones[slot]), email, handleList, notes].map((cell) => defuse(cell ?? ''));
  });
  // Excel needs the mark to read UTF-8. Where its delimiter is a semicolon, an unquoted one would start a new cell.
  return stringify([header, ...rows], { bom: true, quoted_match: /[;\t\r]/ });
}
