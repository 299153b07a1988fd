import { normalisePhone, planDial, showNumber } from '../../src/domain/phoneNumber';

test.each([
  ['+15550101', 'US', '+15550101'],
  ['555-0101', 'US', '+15550101'],
  ['1 555 0101', 'US', '+15550101'],
  ['(415) 555‑0132', 'US', '+14155550132'],
  ['\u202a+1 415 555 0132\u202c', 'DE', '+14155550132'],
  ['tel:+1-415-555-0132', 'GB', '+14155550132'],
  ['011 44 20 7946 0958', 'US', '+442079460958'],
  ['442079460958', 'US', '+442079460958'],
  ['+44 (0)20 7946 0958', 'US', '+442079460958'],
  ['030 / 123456', 'DE', '+4930123456'],
  ['0044 20 7946 0958', 'DE', '+442079460958'],
  ['＋１４１５５５５０１３２', 'US', '+14155550132'],
  ['٠٥٠١٢٣٤٥٦٧', 'AE', '+971501234567'],
  ['68849', 'US', '68849'],
])('%s in %s is %s', (typed, country, number) => expect(normalisePhone(typed, country)).toBe(number));

test.each([
  ['', /at least 3 digits/],
  ['+1', /at least 3 digits/],
  ['*1', /at least 3 digits/],
  ['415 555 0132 x12', /only digits/],
  ['+1234567890123456', /at most 15 digits/],
])('dialling %j is refused', (typed, message) => expect(() => planDial(typed, 'US', [])).toThrow(message));

test('extensions and codes are dialled as typed, and an emergency number unless it is an extension', () => {
  expect(['101', '*97', '*21*555#'].map((typed) => planDial(typed, 'US', []).number)).toEqual([
    '101',
    '*97',
    '*21*555#',
  ]);
  expect(['112', '9 1 1', '999', '000'].map((typed) => planDial(typed, 'US', ['112']).emergency)).toEqual([
    false,
    true,
    true,
    true,
  ]);
});

test('a withheld number reads "Private number"', () => expect(showNumber('')).toBe('Private number'));
