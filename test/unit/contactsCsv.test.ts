import fc from 'fast-check';
import { parse } from 'csv-parse/sync';
import { toCsv } from '../../scripts/admin/contacts/export';
import { planImport } from '../../scripts/admin/contacts/rows';
import { oneLine } from '../../src/domain/fields';

const plan = (text: string | Buffer, existing = []) => planImport(Buffer.from(text), 'US', existing);
const ZOE = {
  name: 'Zoë Martin',
  phones: ['+14155550132', '+442079460958'],
  email: 'zoe@example.com',
  notes: null,
  handles: [],
};

test.each(
  Object.entries({
    'Excel in Europe':
      '\ufeffsep=;\r\nCustomers, March;;;\r\n\r\nNAME;PHONE;MOBILE;E-MAIL\r\n;;;\r\n Zoë Martin ;415 555 0132;442079460958;ZOE@example.com\r\n',
    'Google Contacts':
      'First Name,Middle Name,Last Name,Phonetic First Name,E-mail 1 - Label,E-mail 1 - Value,Phone 1 - Label,Phone 1 - Value\nZoë,,Martin,Zo-ee,* Home,zoe@example.com,Mobile,(415) 555-0132 ::: +44 20 7946 0958',
    Outlook:
      '"First Name","Last Name","Company","Business Fax","Business Phone","Mobile Phone","Government ID Number","E-mail Address","E-mail Type","E-mail Display Name"\r\n"Zoë","Martin","Acme","415-555-0100","415-555-0132","+44 (0)20 7946 0958","123456789","zoe@example.com","SMTP","Zoë (zoe@example.com)"',
    'numbers kept by a spreadsheet':
      'name, phone_number, cell, email\n"Zoë Martin", 4155550132.0, "=""+442079460958""", zoe@example.com',
  }),
)('reads %s', (_, text) => expect(plan(text)).toEqual({ contacts: [ZOE], leftOut: [] }));

test('gives each row that it leaves out a reason and its spreadsheet row number', () => {
  const rows = [
    'Name;Phone;Email',
    'A;1,55501E+10;',
    '',
    ';4155550132;',
    'B;call me;',
    'C;;nope',
    'D;415-555-0101 / 555-0102;',
    'E;F;4155550133;e@example.com',
  ];
  expect(plan(rows.join('\n'))).toEqual({
    contacts: [],
    leftOut: [
      /^Row 2.*lost digits/,
      /^Row 4.*no name/,
      /^Row 5.*"call me"/,
      /^Row 6.*"nope"/,
      /^Row 7.*several numbers/,
      /^Row 8.*more cells/,
    ].map(expect.stringMatching),
  });
});

test.each([
  [Buffer.from('Name,Phone\nZoë,4155550132', 'latin1'), /not UTF-8/],
  [Buffer.from('\ufeffName,Phone', 'utf16le'), /not UTF-8/],
  ['Zoë,4155550132', /No header row/],
  ['Name,Phone\n"Zoë,4155550132\nSam,4155550133', /Quote Not Closed/],
])('refuses a file that it would misread (%#)', (file, message) => expect(() => plan(file)).toThrow(message));

test('an export holds no formula, imports again unchanged, and adds nothing to its own workspace', () => {
  const text = fc
    .string({ unit: fc.constantFrom(...'=+-@\'",; a1é\n\t'), maxLength: 8 })
    .map((raw) => `${raw}z`.trim());
  fc.assert(
    fc.property(text.map(oneLine), text, fc.subarray(['+14155550132', '+15550101', '68849']), (name, notes, phones) => {
      const contact = {
        name,
        notes,
        phones,
        email: 'a@example.com',
        handles: [{ channel: 'social', address: '@a:b' }],
      };
      const csv = toCsv([contact]);
      expect(
        parse(csv, { bom: true })
          .flat()
          .filter((cell) => /^[=+\-@\t]/.test(cell)),
      ).toEqual([]);
      expect(plan(csv).contacts).toEqual([contact]);
      expect(plan(csv, [contact]).contacts).toEqual([]);
    }),
  );
});
