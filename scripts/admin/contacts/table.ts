import { parse, type Options } from 'csv-parse/sync';
import { restore } from './cells';

/** Headers as Excel users, Google Contacts and Outlook write them, reduced to their letters. */
const HEADERS = {
  name: /^((full|display|contact|customer|client)?name|contact|customer|client)$/,
  first: /^(first|given)(name)?$/,
  middle: /^(middle|additional)name$/,
  last: /^(last(name)?|familyname|surname)$/,
  company: /^(company|organi[sz]ation)(name)?$/,
  phone: /((phone|mobile|cell|^tel|^whatsapp)s?(numbers?|no|value|home|work)?|^(contact)?number)$/,
  email: /e?mails?(address|value)?$/,
  notes: /^(notes?|comments?)$/,
  handles: /^handles$/,
};
export type ColumnKind = keyof typeof HEADERS;

const LENIENT: Options = { relax_column_count: true, relax_quotes: true, ltrim: true, record_delimiter: '\n' };
const HEADER_WITHIN = 20;

function kindOf(header: string) {
  const letters = header.toLowerCase().replace(/[^a-z]/g, '');
  return (Object.keys(HEADERS) as ColumnKind[]).find((kind) => HEADERS[kind].test(letters));
}

/** Whichever row and delimiter name the most columns, which passes over a title or an Excel `sep=` line. */
function findHeader(text: string) {
  const candidates = [',', ';', '\t'].flatMap((delimiter) =>
    parse(text, { ...LENIENT, delimiter, ltrim: false, to: HEADER_WITHIN, skip_records_with_error: true }).map(
      (cells, index) => {
        const kinds = cells.map(kindOf);
        return { delimiter, index, kinds, score: kinds.filter(Boolean).length };
      },
    ),
  );
  const [best] = candidates.sort((a, b) => b.score - a.score);
  const has = (...kinds: ColumnKind[]) => kinds.some((kind) => best?.kinds.includes(kind));
  if (!best || !has('name', 'first', 'last', 'company') || !has('phone', 'email')) {
    throw new Error(
      'No header row found. It needs a Name (or First Name) column and a Phone or E-mail column, separated by commas or semicolons.',
    );
  }
  return best;
}

function decode(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new Error('The file is not UTF-8 text. In Excel, save it as "CSV UTF-8". Nothing was imported.');
  }
}

/** `number` is the row's number in a spreadsheet. */
export type TableRow = {
  number: number;
  hasExtraCells: boolean;
  isOneCell: boolean;
  cells(kind: ColumnKind): string[];
};

export function readTable(bytes: Uint8Array): TableRow[] {
  const text = decode(bytes).replace(/\r+\n?/g, '\n');
  const { delimiter, index, kinds } = findHeader(text);
  return parse(text, { ...LENIENT, delimiter, ltrim: delimiter !== '\t' }).flatMap((raw, position) => {
    const cells = raw.map((cell) => restore(cell.trim()));
    const repeatsHeader = cells.every((cell, column) => !kinds[column] || kindOf(cell) === kinds[column]);
    if (position <= index || !cells.some(Boolean) || (repeatsHeader && cells.length === kinds.length)) return [];
    return {
      number: position + 1,
      isOneCell: cells.length === 1,
      hasExtraCells: cells.slice(kinds.length).some(Boolean),
      cells: (kind) => cells.filter((cell, column) => cell && kinds[column] === kind),
    };
  });
}
