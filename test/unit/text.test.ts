import fc from 'fast-check';
import { readFirebaseSettings } from '../../src/api/settings';
import { personalise } from '../../src/domain/quickReply';
import { keyForTerm, matchesTerms, searchKeys, searchTerms } from '../../src/domain/search';
import { splitLinks } from '../../src/lib/links';

test('whatever matches on the phone has the key that the server is asked for', () => {
  const text = fc.string({ unit: fc.constantFrom(...'aAéßİ李ع01234567 +-@.'), minLength: 1, maxLength: 24 });
  fc.assert(
    fc.property(text, fc.nat(8), fc.nat(24), (stored, from, length) => {
      const terms = searchTerms(stored.slice(from, from + length));
      fc.pre(terms.length > 0 && matchesTerms([stored], terms));
      expect(searchKeys([stored])).toEqual(expect.arrayContaining(terms.map(keyForTerm)));
    }),
    { numRuns: 500 },
  );
});

test.each([
  ['Lena Ortiz', 'Hi Lena! Thanks, Lena.'],
  ['+15550101', 'Hi! Thanks.'],
  ['lena@example.com', 'Hi! Thanks.'],
  [null, 'Hi! Thanks.'],
])('a quick reply greets %s', (name, greeting) =>
  expect(personalise('Hi {name}! Thanks, {Name}.', name)).toBe(greeting),
);

test('links leave the sentence’s punctuation out, and lose no text', () => {
  const text = '(see www.example.com/a?b=1), or https://example.com/x_(y). tel:1';
  const parts = splitLinks(text);
  expect(parts.flatMap(({ url }) => url ?? [])).toEqual(['https://www.example.com/a?b=1', 'https://example.com/x_(y)']);
  expect(parts.map((part) => part.text).join('')).toBe(text);
});

test('a missing Firebase setting is named', () => {
  expect(readFirebaseSettings).toThrow('EXPO_PUBLIC_FIREBASE_API_KEY is not set');
});
